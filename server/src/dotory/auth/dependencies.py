from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dotory.auth.context import UserContext, load_user_context
from dotory.auth.tokens import SessionKey
from dotory.database import open_transaction
from dotory.errors import ApiError, ErrorCode
from dotory.resources import get_resources

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_session_key(request: Request, credentials: BearerCredentials) -> SessionKey:
    """Verify the token only. The route must pass the result to `load_user_context`."""
    if credentials is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    resources = await get_resources(request)
    return resources.tokens.decode_token(credentials.credentials, resources.clock())


async def open_user_context(
    request: Request, credentials: BearerCredentials
) -> AsyncIterator[UserContext]:
    """Open the request's transaction. Every method but GET holds the lock on the user's row."""
    session = await get_session_key(request, credentials)
    resources = await get_resources(request)
    async with open_transaction(resources.engine) as connection:
        is_write = request.method != "GET"
        yield await load_user_context(connection, session, resources.clock(), is_write=is_write)


async def get_client_address(request: Request) -> str:
    """Get the address that limits apply to. An IPv6 subscriber controls a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


# Function scope commits the transaction before the response is sent.
UserContextDependency = Annotated[UserContext, Depends(open_user_context, scope="function")]
# For routes that hash passwords, which must not hold a connection meanwhile.
SessionDependency = Annotated[SessionKey, Depends(get_session_key)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]
