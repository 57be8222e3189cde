import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Barrier

import pytest

from hoofnote.adapters import assistant_chat_completions
from hoofnote.extensions import db
from tests.accounts import get_error
from tests.assistant import (
    EMERGENCY_MESSAGE,
    MODEL_REPLY,
    ROUTINE_MESSAGE,
    ask,
    get_remaining,
    run_model_server,
)

UNAVAILABLE = (503, "assistant_unavailable")

pytestmark = pytest.mark.usefixtures("midday_clock")


@pytest.fixture
def model_server(app, monkeypatch):
    with run_model_server() as server:
        monkeypatch.setitem(app.config, "ASSISTANT_MODEL_URL", server.url)
        monkeypatch.setitem(app.config, "ASSISTANT_MODEL_NAME", "test-model")
        monkeypatch.setitem(app.config, "ASSISTANT_MODEL_API_KEY", "test-key")
        yield server


@pytest.fixture
def short_timeout(monkeypatch):
    monkeypatch.setattr(assistant_chat_completions, "TIMEOUT_SECONDS", 0.2)


def test_answer_is_the_models_with_the_guide_links(pro_account, model_server):
    answer = ask(pro_account).json
    assert (answer["text"], answer["source"]) == (MODEL_REPLY, "model")
    assert answer["guideSectionIds"][0] == "feeding-forage"


def test_request_follows_the_protocol(pro_account, model_server):
    ask(pro_account)
    (request,) = model_server.requests
    assert request.path == "/v1/chat/completions"
    assert request.headers["Authorization"] == "Bearer test-key"
    assert request.body["model"] == "test-model"
    assert request.body["messages"][-1] == {"role": "user", "content": ROUTINE_MESSAGE}


def test_url_may_include_the_completions_path(app, pro_account, model_server, monkeypatch):
    monkeypatch.setitem(app.config, "ASSISTANT_MODEL_URL", f"{model_server.url}/chat/completions")
    ask(pro_account)
    assert model_server.requests[0].path == "/v1/chat/completions"


@pytest.mark.parametrize("expected_text", ["1.5–2% of body weight", "500 kg", "Allergic to penicillin"])
def test_prompt_holds_the_passages_and_the_record(pro_account, model_server, expected_text):
    horse_id = pro_account.create("horses", weightKg=500, medicalAlerts="Allergic to penicillin")
    ask(pro_account, horse_id=horse_id)
    assert expected_text in model_server.requests[0].body["messages"][0]["content"]


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (500, b"{}"),
        (200, b"<html>"),
        (200, b'{"choices": []}'),
        (200, b'{"choices": [{"message": {"content": null}}]}'),
        (200, b'{"choices": [{"message": {"content": " "}}]}'),
    ],
)
def test_bad_response_is_refused_and_not_counted(pro_account, model_server, status, body):
    model_server.respond = lambda request: request.send_body(body, status)
    assert get_error(ask(pro_account)) == UNAVAILABLE
    assert get_remaining(pro_account) == 30


def test_stopped_server_is_refused_and_not_counted(pro_account, model_server):
    model_server.stop()
    assert get_error(ask(pro_account)) == UNAVAILABLE
    assert get_remaining(pro_account) == 30


@pytest.mark.usefixtures("short_timeout")
def test_late_response_times_out(pro_account, model_server):
    def respond_late(request):
        time.sleep(1)
        with suppress(ConnectionError):
            request.send_reply()

    model_server.respond = respond_late
    assert get_error(ask(pro_account)) == UNAVAILABLE


@pytest.mark.usefixtures("short_timeout")
def test_slow_body_times_out(pro_account, model_server):
    def respond_slowly(request):
        request.send_body(b"")
        with suppress(ConnectionError):
            for byte in b'{"choices": [{"message": {"content": "Hay."}}]}':
                request.wfile.write(bytes([byte]))
                time.sleep(0.03)

    model_server.respond = respond_slowly
    assert get_error(ask(pro_account)) == UNAVAILABLE


def test_emergency_is_answered_while_the_server_is_down(pro_account, model_server):
    model_server.stop()
    answer = ask(pro_account, EMERGENCY_MESSAGE).json
    assert (answer["isEmergency"], answer["source"]) == (True, "guides")
    assert answer["text"].startswith("Call your vet now. Take away all feed")


def test_dose_question_never_reaches_the_model(pro_account, model_server):
    assert ask(pro_account, "How much bute can I give?").json["text"].startswith("I can’t give drug doses.")
    assert model_server.requests == []


def test_reply_with_a_dose_is_replaced_by_the_guides(pro_account, model_server):
    model_server.respond = lambda request: request.send_reply("Rest her and give 2 g of bute.")
    answer = ask(pro_account, "She is slightly lame").json
    assert answer["source"] == "guides"
    assert "bute" not in answer["text"]


def test_reply_is_reduced_to_plain_paragraphs(pro_account, model_server):
    reply = (
        "<think>Hm.</think>## Hay\n**Feed** more\nhay:\n- since 2027-03-01\n- see [this](http://a.example)"
    )
    model_server.respond = lambda request: request.send_reply(reply)
    assert ask(pro_account).json["text"] == "Hay\n\nFeed more hay:\n\nsince 1 March 2027\n\nsee this"


def test_no_connection_is_held_during_the_model_call(app, pro_account, model_server):
    connection_counts = []

    def count_connections(request):
        with app.app_context():
            connection_counts.append(db.engine.pool.checkedout())
        request.send_reply()

    model_server.respond = count_connections
    ask(pro_account, horse_id=pro_account.create("horses"))
    assert connection_counts == [0]


def test_40_concurrent_requests_make_30_overlapping_model_calls(pro_account, model_server, monkeypatch):
    monkeypatch.setattr(assistant_chat_completions, "TIMEOUT_SECONDS", 120)
    barrier = Barrier(30, timeout=120)

    def respond_together(request):
        barrier.wait()
        request.send_reply()

    model_server.respond = respond_together
    with ThreadPoolExecutor(40) as executor:
        statuses = Counter(executor.map(lambda _: ask(pro_account).status_code, range(40)))
    assert statuses == {200: 30, 429: 10}


def test_concurrent_failures_are_all_refunded(pro_account, model_server):
    def fail_on_demand(request):
        if "fail" in request.body["messages"][-1]["content"]:
            request.send_body(b"", 500)
        else:
            request.send_reply()

    model_server.respond = fail_on_demand
    with ThreadPoolExecutor(24) as executor:
        list(executor.map(lambda message: ask(pro_account, message), ["fail", ROUTINE_MESSAGE] * 12))
    assert get_remaining(pro_account) == 18
