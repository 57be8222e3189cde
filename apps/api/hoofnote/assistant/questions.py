from threading import Lock

from hoofnote.assistant.answers import Question
from hoofnote.assistant.doses import MEDICINES_SECTION_ID, is_dose_question
from hoofnote.assistant.emergencies import triage_message
from hoofnote.assistant.horse_profile import HorseProfile
from hoofnote.assistant.parsing import parse_message
from hoofnote.assistant.search import search_sections
from hoofnote.guides.catalog import load_sections

# The first analysis builds the cached indexes, which concurrent first requests would otherwise each build.
ANALYSIS_LOCK = Lock()


def analyze_question(message: str, units: str, horse: HorseProfile | None = None) -> Question:
    """Classify `message` and find its guide sections. The result is the same under either adapter."""
    with ANALYSIS_LOCK:
        sentences = parse_message(message, horse.name if horse else None)
        triage = triage_message(sentences)
        emergency_ids = triage.emergency_section_ids
        asks_for_dose = is_dose_question(sentences)
        section_ids = emergency_ids or (
            [MEDICINES_SECTION_ID] if asks_for_dose else search_sections(sentences)
        )
    sections = [load_sections(units)[section_id] for section_id in section_ids]
    return Question(message, units, sections, horse, bool(emergency_ids), triage.has_signs, asks_for_dose)
