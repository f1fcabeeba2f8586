import pytest
from typer.testing import CliRunner

from dawuro.cli import app
from dawuro.places.models import Place
from tests.helpers import count_rows


def build_line(name="Sakai", lat=10.7, lng=-2.0, aliases="", feature_code="PPL", geonames_id=1):
    columns = [geonames_id, name, name, aliases, lat, lng, "P", feature_code, "GH", "", "00"]
    columns += ["", "", "", 0, "", 300, "Africa/Accra", "2018-03-01"]
    return "\t".join(map(str, columns)) + "\n"


def count_imported_places():
    return count_rows(Place, Place.geonames_id.is_not(None))


@pytest.fixture
def import_dump(tmp_path):
    def import_dump(content, encoding="utf-8"):
        path = tmp_path / "GH.txt"
        path.write_bytes(content.encode(encoding))
        return CliRunner().invoke(app, ["import-places", str(path)])

    return import_dump


def test_imported_village_names_its_area_with_the_nearest_region(client, import_dump):
    import_dump(build_line())

    response = client.get("/places/reverse", params={"lat": 10.7, "lng": -2.0})

    assert response.json().items() >= {"areaName": "Sakai", "region": "Upper West"}.items()


def test_section_of_a_city_becomes_its_neighbourhood(client, import_dump):
    import_dump(build_line("Awudome", 5.575, -0.228, feature_code="PPLX"))

    [result] = client.get("/places/search", params={"q": "Awudome"}).json()["items"]

    assert result["areaName"] == "Awudome, Accra"


def test_repeated_import_updates_in_place(import_dump):
    import_dump(build_line("Sakay"))

    import_dump(build_line("Sakai"))

    assert count_imported_places() == count_rows(Place, Place.name == "Sakai") == 1


@pytest.mark.parametrize(
    "line",
    [
        build_line("Tumu", 10.87, -1.97),
        build_line("Kibi", 6.17, -0.55),
        build_line("Tumbu", 10.87, -1.97, aliases="Toumou,Tumu"),
    ],
)
def test_bundled_place_is_not_duplicated(import_dump, line):
    assert import_dump(line).output == "Places imported: 0. Already bundled: 1.\n"


def test_distant_place_with_a_bundled_name_is_imported(import_dump):
    import_dump(build_line("Tema", 10.48, -0.13))

    assert count_imported_places() == 1


def test_streams_and_abandoned_places_are_omitted(import_dump):
    stream = build_line(feature_code="STM", geonames_id=2)
    abandoned_place = build_line(feature_code="PPLQ", geonames_id=3)

    import_dump(build_line() + stream + abandoned_place)

    assert count_imported_places() == 1


def test_codes_in_lower_case_are_accepted(import_dump):
    import_dump(build_line().lower())

    assert count_imported_places() == 1


def test_dump_saved_on_windows_is_imported(import_dump):
    import_dump(build_line().replace("\n", "\r\n\r\n"), encoding="utf-8-sig")

    assert count_imported_places() == 1


@pytest.mark.parametrize(
    ("content", "encoding", "expected_message"),
    [
        (build_line() + "Sakai,10.7,-2.0\n", "utf-8", "line 2: expected 19 tab-separated columns"),
        (build_line() + build_line(lat="north"), "utf-8", "line 2: lat='north'"),
        (build_line(), "utf-16", "not UTF-8 text"),
        ("", "utf-8", "no populated place in Ghana"),
    ],
)
def test_invalid_dump_is_refused_whole(import_dump, content, encoding, expected_message):
    result = import_dump(content, encoding)

    assert expected_message in result.stderr
    assert (result.exit_code, count_imported_places()) == (1, 0)


@pytest.mark.parametrize("aliases", ['"Old Sakai', '"Old Sakai,Sakay"'])
def test_quotation_mark_does_not_merge_lines(import_dump, aliases):
    import_dump(build_line(aliases=aliases) + build_line("Bugubelle", lat=10.6, geonames_id=2))

    assert count_imported_places() == 2


@pytest.mark.parametrize("field", ['Sakai Camp "B"', '"Sakai Camp ""B"""'])
def test_name_keeps_only_its_own_quotation_marks(import_dump, field):
    import_dump(build_line(field))

    assert count_rows(Place, Place.name == 'Sakai Camp "B"') == 1
