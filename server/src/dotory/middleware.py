import time
from dataclasses import dataclass

import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dotory.error_handlers import build_error_response
from dotory.errors import ApiError, ErrorCode
from dotory.logs import describe_exception

logger = structlog.get_logger()

MAX_BODY_BYTES = 64 * 1024


@dataclass
class BodyLimitMiddleware:
    """Stops reading an oversized body. Starlette's version answers in plain text, with no code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass
class DefaultHeadersMiddleware:
    """Keeps responses out of caches unless the route sets its own Cache-Control."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.append("X-Content-Type-Options", "nosniff")
            await send(message)

        await self.app(scope, receive, send_with_headers)


@dataclass
class RequestLogMiddleware:
    """Logs each request by route template, so no ID, query string or address is logged.

    It also ends unhandled exceptions, whose messages Uvicorn would otherwise log.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        status_code = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.error("unhandled_exception", **describe_exception(error))
            if status_code is None:
                response = build_error_response(ApiError(ErrorCode.INTERNAL_ERROR))
                await response(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )
