from dotory.api import create_api
from tests.support.api import NEW_PASSWORD, PASSWORD, build_record, build_region_check

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}
PRIVATE_ROUTES = [route for route, operation in OPERATIONS.items() if "security" in operation]


async def call_private_route(client, route, record):
    """Send a valid request to `route`. Routes on one record address `record`."""
    if route == "PUT /records/{id}":
        return await client.put_record(record, title="Edited")
    if route == "DELETE /records/{id}":
        return await client.delete_record(record)
    bodies = {
        "POST /records": build_record(id=record["id"]),
        "POST /unlocks/seen": {"achievementIds": ["first_record"]},
        "POST /regions/check": build_region_check(),
        "PUT /settings": {"notifications": False},
        "PUT /account/password": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
        "POST /account/recovery-code": {"currentPassword": PASSWORD},
    }
    body = bodies[route] if "requestBody" in OPERATIONS[route] else None
    return await client.request(*route.split(), json=body)
