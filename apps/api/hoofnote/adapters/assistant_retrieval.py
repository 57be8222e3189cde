"""Answers from the built-in guides and the horse's records, without a language model."""

from hoofnote.assistant.answers import Answer, Question
from hoofnote.assistant.horse_facts import describe_alerts
from hoofnote.assistant.horse_summary import describe_horse_for_section
from hoofnote.guides.catalog import Section, load_guide
from hoofnote.guides.vaccines import load_vaccines, normalize_name

VITAL_SIGNS_SECTION_ID = "emergency-vital-signs"
BOOSTER_BY_FREQUENCY = {"annual": "once a year", "biannual": "every 6 months"}
DOSE_REFUSAL = "I can’t give drug doses."
CAUTION = "If your horse seems unwell or in pain right now, don’t wait: call your vet."
UNCOVERED_PARAGRAPHS = [
    "That’s outside what my guides cover. I can help with lameness, vaccines, deworming, feeding, fitness, "
    "routine hoof and dental care, measurements and first aid.",
    "If your horse seems unwell, hurt or just not right, call your vet.",
]


def lower_initial(text: str) -> str:
    return text[0].lower() + text[1:]


def write_first_aid(section: Section) -> list[str]:
    # The first step of every emergency is to call the vet, which the opening sentence replaces.
    _call_step, *steps = section.details
    do_now_count = len(section.do_now) - 1
    return [
        " ".join(["Call your vet now.", *steps[:do_now_count]]),
        " ".join(steps[do_now_count:]),
        f"This is the Emergency Card’s first aid for “{section.heading}”. Only a vet can tell what’s wrong.",
    ]


def write_emergency_overview(section: Section) -> list[str]:
    """Describe an emergency that the owner asks about, but does not report."""
    return [
        f"Know the signs of this emergency. {section.heading}: {lower_initial(section.body)}",
        f"If you see them, {lower_initial(' '.join(section.details))}",
    ]


def describe_vital_signs(units: str) -> str:
    sentences = []
    for sign in load_guide("emergency", units)["vitalSigns"]:
        normal = lower_initial(f"{sign['normal']} {sign.get('unit', '')}".strip().replace(" °", "°"))
        sentences.append(f"{sign['label']}: {normal} (call your vet if {lower_initial(sign['callVet'])}).")
    return " ".join(["These are normal for an adult horse at rest.", *sentences])


def write_guidance(section: Section, units: str) -> list[str]:
    if section.is_emergency:
        return write_emergency_overview(section)
    details = " ".join(section.details)
    if section.id == VITAL_SIGNS_SECTION_ID:
        return [describe_vital_signs(units), details]
    if section.vaccine_name:
        frequency = load_vaccines()[normalize_name(section.vaccine_name)].frequency
        return [f"{section.body} The usual booster is {BOOSTER_BY_FREQUENCY[frequency]}.", details]
    return [section.body, details]


class RetrievalAdapter:
    def generate_answer(self, question: Question) -> Answer:
        if not question.sections:
            return Answer("\n\n".join(UNCOVERED_PARAGRAPHS), "guides")
        section, horse = question.sections[0], question.horse
        facts = describe_horse_for_section(horse, section.id) if horse else ""
        alerts = describe_alerts(horse) if horse else ""
        refusal = DOSE_REFUSAL if question.is_dose_question else ""

        if question.is_emergency:
            do_now, avoid, attribution = write_first_aid(section)
            paragraphs = [do_now, f"{avoid} {refusal}", alerts, facts, attribution]
        else:
            opening, details = write_guidance(section, question.units)
            caution = CAUTION if question.has_signs else ""
            paragraphs = [f"{refusal} {opening}", facts, details, alerts, caution]
        return Answer("\n\n".join(filter(None, map(str.strip, paragraphs))), "guides")
