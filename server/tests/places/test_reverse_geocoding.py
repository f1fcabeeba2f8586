import pytest

from tests.helpers import get_error


@pytest.mark.parametrize(
    ("lat", "lng", "area_name", "region"),
    [
        (5.5717, -0.2369, "Kaneshie, Accra", "Greater Accra"),
        (10.92, -1.98, "Tumu", "Upper West"),
        (10.93, -1.98, "Near Tumu", "Upper West"),
    ],
)
def test_area_name_depends_on_the_distance(client, lat, lng, area_name, region):
    response = client.get("/places/reverse", params={"lat": lat, "lng": lng})

    assert response.json().items() >= {"areaName": area_name, "region": region}.items()


def test_point_outside_ghana_has_no_area(client):
    response = client.get("/places/reverse", params={"lat": 51.5, "lng": 0})

    assert get_error(response) == (422, "outside_ghana")


def test_points_in_one_area_share_its_centre(client):
    first = client.get("/places/reverse", params={"lat": 10.881, "lng": -1.981}).json()
    second = client.get("/places/reverse", params={"lat": 10.885, "lng": -1.975}).json()

    assert (first["lat"], first["lng"]) == (second["lat"], second["lng"])
