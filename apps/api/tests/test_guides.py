import pytest

from hoofnote.assistant.doses import contains_dose
from hoofnote.assistant.horse_summary import DESCRIBERS_BY_SECTION_PREFIX
from hoofnote.assistant.patterns import load_vocabulary
from hoofnote.guides.catalog import CONTENT_DIRECTORY, GUIDE_IDS, load_guide, load_sections
from hoofnote.guides.vaccines import load_vaccines, normalize_name

SECTIONS = load_sections("metric")
EMERGENCIES = [section for section in SECTIONS.values() if section.is_emergency]


def test_every_content_file_is_loaded():
    names = {path.name.removesuffix(".json") for path in CONTENT_DIRECTORY.iterdir()}
    assert names == {*GUIDE_IDS, "vaccines"}


def test_section_ids_are_unique_across_guides():
    assert len(SECTIONS) == sum(len(load_guide(guide_id, "metric")["sections"]) for guide_id in GUIDE_IDS)


@pytest.mark.parametrize("guide_id", GUIDE_IDS)
def test_guide_names_its_sources_and_defers_to_a_vet(guide_id):
    guide = load_guide(guide_id, "metric")
    assert guide["sources"]
    assert "does not replace your vet" in guide["disclaimer"]


def test_every_emergency_starts_with_calling_the_vet():
    assert all(section.do_now[0].startswith("Call your vet") and section.avoid for section in EMERGENCIES)


@pytest.mark.parametrize(("units", "foreign_units"), [("metric", ["°F", " lb"]), ("imperial", ["°C", " kg"])])
def test_measurements_resolve_to_one_system(units, foreign_units):
    text = " ".join(section.text for section in load_sections(units).values())
    assert [token for token in ["{", "|", *foreign_units] if token in text] == []


def test_no_section_gives_a_dose():
    assert [section.id for section in SECTIONS.values() if contains_dose(section.text)] == []


def test_vaccine_entries_cover_the_diseases_of_the_vaccine_list():
    vaccines = load_vaccines()
    names = [normalize_name(section.vaccine_name) for section in SECTIONS.values() if section.vaccine_name]
    covered_diseases = {disease for name in names for disease in vaccines[name].diseases}
    assert covered_diseases == {disease for vaccine in vaccines.values() for disease in vaccine.diseases}


def test_every_section_has_search_terms():
    assert load_vocabulary("search_terms")["sections"].keys() == SECTIONS.keys()


def test_every_emergency_has_signs():
    assert load_vocabulary("emergency_signs").keys() == {section.id for section in EMERGENCIES}


def test_every_section_has_a_choice_of_horse_facts():
    assert all(section_id.startswith(tuple(DESCRIBERS_BY_SECTION_PREFIX)) for section_id in SECTIONS)
