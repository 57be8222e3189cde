import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.accounts import format_instant, sign_up
from tests.assistant import EMERGENCY_MESSAGE, ask, format_day, update_settings

VACCINE_MESSAGE = "Which vaccines does she need?"

pytestmark = pytest.mark.usefixtures("midday_clock")


@pytest.fixture
def horse_id(pro_account):
    return pro_account.create("horses", weightKg=500, medicalAlerts="Allergic to penicillin")


@pytest.fixture
def log_event(pro_account, horse_id):
    def log_event(event_type, days_ago, **fields):
        day = format_day(days=-days_ago)
        return pro_account.create("health-events", horse_id, type=event_type, date=day, **fields)

    return log_event


@pytest.fixture
def get_text(pro_account, horse_id):
    return lambda *message: ask(pro_account, *message, horse_id=horse_id).json["text"]


def test_forage_follows_the_profile_weight(get_text):
    assert "7.5 kg to 10 kg of forage" in get_text()


def test_forage_follows_the_newest_weight_check(get_text, log_event):
    log_event("weight", 3, weightKg=600)
    log_event("weight", 30, weightKg=400)
    assert "9 kg to 12 kg of forage" in get_text()


def test_imperial_user_reads_pounds(pro_account, get_text):
    update_settings(pro_account, units="imperial")
    text = get_text()
    assert "1,102 lb" in text
    assert "16.5 lb to 22 lb of forage" in text
    assert "kg" not in text


def test_missing_weight_is_admitted(pro_account):
    assert "no weight on record" in ask(pro_account, horse_id=pro_account.create("horses")).json["text"]


def test_lameness_answer_counts_the_days_since_the_farrier(get_text, log_event):
    log_event("farrier", 90)
    log_event("farrier", 44)
    assert re.search(
        r"last farrier visit was on \d+ \w+( \d{4})?, 44 days ago", get_text("She is a bit lame")
    )


def test_days_are_counted_in_the_users_time_zone(pro_account, get_text, log_event, time_machine):
    log_event("farrier", 9)
    update_settings(pro_account, timeZone="Pacific/Auckland")
    time_machine.move_to(datetime.now(UTC).replace(hour=20) + timedelta(days=1))
    assert "11 days ago" in get_text("When is the farrier due?")


def test_fitness_answer_sums_the_last_four_weeks(pro_account, horse_id, get_text):
    for days_ago in (1, 27, 28):
        pro_account.create("rides", horse_id, startedAt=format_instant(days=-days_ago), durationMin=45)
    assert "2 rides in the last 4 weeks, 1 h 30 min in all" in get_text("Fitness plan")


def test_egg_count_is_not_a_treatment(get_text, log_event):
    log_event("deworming", 100, product="Ivermectin")
    log_event("deworming", 5, eggsPerGram=650)
    text = get_text("When should I worm her?")
    assert re.search(r"dewormed with Ivermectin on [^.]+, 100 days ago", text)
    assert "egg count was high, at 650 per gram" in text


@pytest.mark.parametrize(
    ("name", "days_ago", "later_dose", "is_overdue"),
    [
        ("Rabies", 5, {"vaccineName": "Influenza"}, True),
        ("Tetanus", 5, {"vaccineName": "EWT (3-way)"}, False),
        ("EWT (3-way)", 5, {"vaccineName": "Tetanus"}, True),
        ("Rotavirus", 5, {"vaccineName": "ROTAVIRUS"}, False),
        ("Influenza", 5, {"vaccineName": "flu"}, False),
        ("Rabies", 10, {"vaccineName": "Rabies"}, False),
        ("Rabies", 11, {"vaccineName": "Rabies"}, True),
        ("Rabies", 11, {"vaccineName": "Rabies", "nextDueDate": "2199-01-01"}, False),
        ("Rabies", 5, {"vaccineName": "Rabies", "completesFollowUp": False}, True),
        ("Rabies", 400, {"vaccineName": "Rabies", "nextDueDate": "2199-01-01"}, True),
    ],
    ids=[
        "other vaccine",
        "covering combination",
        "part of a combination",
        "typed name",
        "alias",
        "on the due date",
        "early without a due date",
        "early with a due date",
        "completion switched off",
        "backfilled",
    ],
)
def test_overdue_vaccines_follow_the_series_rules(
    get_text, log_event, name, days_ago, later_dose, is_overdue
):
    log_event("vaccination", 375, vaccineName=name, nextDueDate=format_day(days=-10))
    log_event("vaccination", days_ago, **later_dose)
    assert (f"overdue for {name}" in get_text(VACCINE_MESSAGE)) is is_overdue


def test_only_the_newest_of_many_doses_is_open(get_text, log_event):
    for days_ago in (1200, 800, 400):
        log_event("vaccination", days_ago, vaccineName="Rabies", nextDueDate=format_day(days=365 - days_ago))
    assert get_text(VACCINE_MESSAGE).count("Rabies (due") == 1


def test_dose_that_does_not_complete_leaves_both_follow_ups_open(get_text, log_event):
    log_event("vaccination", 800, vaccineName="Rabies", nextDueDate=format_day(days=-400))
    log_event(
        "vaccination", 400, vaccineName="Rabies", nextDueDate=format_day(days=-9), completesFollowUp=False
    )
    assert get_text(VACCINE_MESSAGE).count("Rabies (due") == 2


def test_vaccine_marked_done_is_not_overdue(get_text, log_event):
    log_event("vaccination", 375, vaccineName="Rabies", nextDueDate=format_day(days=-10), followUpDone=True)
    assert "overdue" not in get_text(VACCINE_MESSAGE)


def test_vaccine_due_today_is_next_and_not_overdue(get_text, log_event):
    log_event("vaccination", 365, vaccineName="Rabies", nextDueDate=format_day())
    assert "Next up is Rabies" in get_text(VACCINE_MESSAGE)


def test_answer_has_no_iso_date(get_text, log_event):
    log_event("vaccination", 375, vaccineName="Rabies", nextDueDate=format_day(days=-10))
    assert not re.search(r"\d{4}-\d\d-\d\d", get_text(VACCINE_MESSAGE))


def test_wound_answer_dates_the_last_tetanus_cover(get_text, log_event):
    log_event("vaccination", 200, vaccineName="5-way")
    assert re.search(r"last tetanus shot was on [^.]+, 200 days ago", get_text("She has a deep cut"))


@pytest.mark.parametrize("message", [EMERGENCY_MESSAGE, VACCINE_MESSAGE, "Can I give bute?"])
def test_answer_repeats_the_medical_alerts(get_text, message):
    assert "Allergic to penicillin" in get_text(message)


def test_events_of_another_horse_are_ignored(pro_account, get_text):
    pro_account.create("health-events", pro_account.create("horses"), type="weight", weightKg=300)
    assert "500 kg" in get_text()


def test_horse_that_is_not_uploaded_yet_gets_a_general_answer(pro_account):
    assert ask(pro_account, horse_id=str(uuid4())).json["text"].endswith("I couldn’t use its records.")


def test_another_users_horse_is_not_read(client, horse_id):
    other_account = sign_up(client)
    other_account.set_pro_expiry(days=1)
    assert "Juniper" not in ask(other_account, horse_id=horse_id).json["text"]


def test_horse_name_is_not_read_as_a_sign(pro_account):
    horse_id = pro_account.create("horses", name="Maple")
    assert not ask(pro_account, "I fed Maple twice today", horse_id).json["isEmergency"]
