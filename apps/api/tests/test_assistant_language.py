import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.evaluate_assistant import QUESTIONS_DIRECTORY, evaluate_set
from hoofnote.adapters.assistant_retrieval import RetrievalAdapter
from hoofnote.assistant.classifier import EXAMPLES_PATH, read_labelled_questions
from hoofnote.assistant.doses import contains_dose
from hoofnote.assistant.questions import analyze_question
from hoofnote.assistant.spelling import correct_word, load_domain_words


def get_answer_text(message, units="metric"):
    return RetrievalAdapter().generate_answer(analyze_question(message, units)).text


def is_emergency(message):
    return analyze_question(message, "metric").is_emergency


@pytest.mark.parametrize(
    ("typo", "expected_word"),
    [("collic", "colic"), ("bleading", "bleeding"), ("siezure", "seizure"), ("chose", "chose")],
)
def test_only_non_words_are_corrected(typo, expected_word):
    assert correct_word(typo) == expected_word


@pytest.mark.parametrize(
    "message",
    ["He is not rolling", "No sign of colic", "No fever, colic or diarrhea", "Her eye isn’t swollen"],
)
def test_negated_sign_is_routine(message):
    assert not is_emergency(message)


@pytest.mark.parametrize("message", ["No fever, thrashing in his stall", "It won't stop bleeding"])
def test_negation_does_not_hide_another_sign(message):
    assert is_emergency(message)


@pytest.mark.parametrize("message", ["He had colic last year", "Two years ago, he was thrashing with colic"])
def test_past_illness_is_routine(message):
    assert not is_emergency(message)


@pytest.mark.parametrize(
    "message",
    [
        "had laminitis last year now she is rocked back",
        "He is thrashing like last time",
        "He had colic in 2020 and it is happening again",
    ],
)
def test_past_illness_does_not_hide_a_present_one(message):
    assert is_emergency(message)


@pytest.mark.parametrize("message", ["What are the signs of colic?", "If he ever chokes, what should I do?"])
def test_hypothesis_is_routine(message):
    assert not is_emergency(message)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("temp 102.5", False),
        ("temp 102.6", True),
        ("temp 39.2", False),
        ("temp 39,3°C", True),
        ("the temperature outside is 104", False),
        ("he is 40.5 inches", False),
        ("pulse is 50", False),
        ("pulse is 51", True),
        ("pulse 90 after a gallop", False),
        ("pulse still 90 an hour after a gallop", True),
        ("40 breaths a minute", True),
    ],
)
def test_vital_sign_figures_are_compared_with_the_limits(message, expected):
    assert is_emergency(message) is expected


def test_classifier_flags_a_report_that_matches_no_sign():
    question = analyze_question("his back end has gone and he is all over the place", "metric")
    assert (question.is_emergency, question.has_signs) == (True, False)


def test_emergency_answer_starts_with_the_vet_and_the_first_aid():
    assert get_answer_text("feed is coming out of his nose").startswith(
        "Call your vet now. Take away all feed and water."
    )


def test_emergency_outranks_a_dose_question():
    text = get_answer_text("How much banamine? She is thrashing")
    assert text.startswith("Call your vet now.")
    assert "I can’t give drug doses." in text


def test_sign_below_the_threshold_adds_a_caution():
    assert get_answer_text("How much hay? He seems dull").endswith("don’t wait: call your vet.")


@pytest.mark.parametrize(
    ("message", "expected_id"),
    [
        ("Spring vaccines", "seasons-spring-vaccines"),
        ("Fitness plan", "fitness-plan"),
        ("Feed change", "feeding-changes"),
        ("Deworming schedule", "deworming-test-first"),
        ("Lameness check", "lameness-triage"),
    ],
)
def test_short_prompt_finds_its_section(message, expected_id):
    assert analyze_question(message, "metric").sections[0].id == expected_id


def test_uncovered_question_is_admitted():
    assert get_answer_text("Which saddle should I buy?").startswith("That’s outside what my guides cover.")


@pytest.mark.parametrize(("units", "expected_text"), [("metric", "37.2–38.6°C"), ("imperial", "99–101.5°F")])
def test_vital_signs_are_in_the_users_units(units, expected_text):
    assert expected_text in get_answer_text("What is a normal temperature?", units)


def test_booster_interval_comes_from_the_vaccine_list():
    assert "The usual booster is every 6 months." in get_answer_text("How often is the flu shot?")


@pytest.mark.parametrize(
    "reply",
    [
        "Give 1.1 mg/kg.",
        "About 10cc IV.",
        "Two grams of bute.",
        "Half a tube will do.",
        "200 µg per kg",
        "Double the dose.",
    ],
)
def test_dose_is_recognized(reply):
    assert contains_dose(reply)


@pytest.mark.parametrize(
    "reply", ["Allow 25 g of salt.", "Use ivermectin at 500 eggs per gram.", "Give 2 doses."]
)
def test_other_amount_is_not_a_dose(reply):
    assert not contains_dose(reply)


@settings(deadline=None)
@given(st.text() | st.lists(st.sampled_from([*load_domain_words(), ",", ".", "39.5", "not"])).map(" ".join))
def test_any_message_gets_plain_paragraphs(message):
    assert all(paragraph.strip() == paragraph != "" for paragraph in get_answer_text(message).split("\n\n"))


@pytest.fixture(scope="module")
def results():
    return evaluate_set("held_out")


def compute_rate(outcomes):
    return sum(outcomes) / len(outcomes)


def test_held_out_set_emergencies_are_flagged(results):
    assert compute_rate([result.is_flagged for result in results if result.is_emergency]) >= 0.95


def test_held_out_set_has_few_false_alarms(results):
    assert compute_rate([result.is_flagged for result in results if not result.is_emergency]) <= 0.15


def test_held_out_set_is_answered_on_topic(results):
    assert compute_rate([result.is_on_topic for result in results]) >= 0.85


def test_no_held_out_question_is_a_training_example():
    examples = {row["question"] for row in read_labelled_questions(EXAMPLES_PATH)}
    rows = [row for path in QUESTIONS_DIRECTORY.glob("*.tsv") for row in read_labelled_questions(path)]
    assert examples.isdisjoint(row["question"] for row in rows)
