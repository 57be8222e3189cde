def test_health_check_answers_200(client):
    assert client.get("/healthz").status_code == 200
