import httpx

TIMEOUT_SECONDS = 4


def create_provider_client(transport: httpx.AsyncBaseTransport | None) -> httpx.AsyncClient:
    """Create the client for all calls to providers. `transport` replaces the network."""
    return httpx.AsyncClient(transport=transport, timeout=TIMEOUT_SECONDS)


def describe_provider_error(error: Exception) -> dict[str, object]:
    """Get the log fields of a failed call. The response body can identify a user."""
    status = error.response.status_code if isinstance(error, httpx.HTTPStatusError) else None
    return {"error_type": type(error).__name__, "provider_status": status}
