import pytest

from tests.factories import create_auth_headers, create_user
from tests.permissions.routes import ALLOWED, ROUTES, Outcomes


def call_route(client, route_name, caller, owner):
    """Call the route as `caller`, on a new resource of `owner`, and return the outcome."""
    route = ROUTES[route_name]
    method, path = route_name.split()
    if route.create_resource:
        path = path.format(id=route.create_resource(owner).id, extension="jpg")
    body = route.body(owner) if callable(route.body) else route.body
    content = {"data": body, "files": route.files} if route.files else {"json": body}
    headers = create_auth_headers(caller)

    response = client.request(method, path, params=route.query, headers=headers, **content)

    # The table sends no real one-time code. Its refusal shows that the caller is authorized.
    if response.is_success or response.json()["code"] == "invalid_code":
        return ALLOWED
    return response.json()["code"]


def test_every_route_in_the_openapi_file_has_a_row(client):
    paths = client.get("/openapi.json").json()["paths"]

    route_names = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert route_names == ROUTES.keys()


@pytest.mark.parametrize("route_name", ROUTES)
def test_route_authorizes_only_the_expected_roles(client, route_name):
    owner = create_user()
    suspended_owner = create_user(is_suspended=True)

    outcomes = Outcomes(
        guest=call_route(client, route_name, None, owner),
        resident=call_route(client, route_name, create_user(), owner),
        owner=call_route(client, route_name, owner, owner),
        suspended_owner=call_route(client, route_name, suspended_owner, suspended_owner),
        moderator=call_route(client, route_name, create_user(is_moderator=True), owner),
    )

    assert outcomes == ROUTES[route_name].expected
