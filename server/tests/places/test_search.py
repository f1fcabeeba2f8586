import pytest


def search_places(client, text):
    return client.get("/places/search", params={"q": text}).raise_for_status().json()["items"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("kum", "Kumasi"),
        ("ho", "Ho"),
        ("Accra", "Accra"),
        ("  KANESHIE ", "Kaneshie, Accra"),
        ("Kaneshie, Accra", "Kaneshie, Accra"),
        ("Kaneshie market", "Kaneshie, Accra"),
        ("community 1", "Community 1, Tema"),
        ("duayaw nkwanta", "Duayaw-Nkwanta"),
        ("Labadi", "La, Accra"),
        ("Kibi", "Kyebi"),
        ("Tɛma", "Tema"),
        ("Ɔsu", "Osu, Accra"),
        ("Kanashie", "Kaneshie, Accra"),
        ("Kumsi", "Kumasi"),
        ("acra", "Accra"),
        ("capecoast", "Cape Coast"),
    ],
)
def test_intended_place_is_the_first_result(client, text, expected):
    assert search_places(client, text)[0]["areaName"] == expected


def test_result_has_the_region_and_point(client):
    assert search_places(client, "Tumu") == [
        {"areaName": "Tumu", "region": "Upper West", "lat": 10.88, "lng": -1.98}
    ]


@pytest.mark.parametrize("text", ["", "%", ".*", "(", "\u037a", "zzzzq", "95, 200", "Report 67"])
def test_text_that_names_no_place_has_no_results(client, text):
    assert search_places(client, text) == []


@pytest.mark.parametrize(
    "text",
    [
        "5.5717, -0.2369",
        "5.5717,-0.2369",
        "5.5717   -0.2369",
        "(5.5717, \N{MINUS SIGN}0.2369)",
        "5.5717° N, 0.2369° W",
        "5.5717n 0.2369w",
        "5°34'18.1\"N 0°14'12.8\"W",
    ],
)
def test_typed_coordinates_give_that_point(client, text):
    [result] = search_places(client, text)

    assert (result["lat"], result["lng"]) == pytest.approx((5.5717, -0.2369), abs=0.0001)


def test_coordinates_outside_ghana_are_labelled(client):
    assert search_places(client, "51.5, 0") == [
        {"areaName": "51.5, 0", "region": "Outside Ghana", "lat": 51.5, "lng": 0}
    ]
