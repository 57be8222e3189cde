from datetime import timedelta
from io import BytesIO

import pytest

from hoofnote.models.files import FileRemoval, StoredFile
from hoofnote.routes.files import MAX_FILE_BYTES
from tests.accounts import get_error, sign_up
from tests.database import move_back
from tests.files import (
    CSV_CONTENT,
    build_file_path,
    count_objects,
    create_photo,
    encode_image,
    raise_unavailable,
    run_job,
    upload_export,
    upload_photo,
)


def test_another_user_cannot_read_a_file(client, account):
    assert get_error(sign_up(client).request("GET", create_photo(account))) == (404, "not_found")


def test_another_user_cannot_list_a_file(client, pro_account):
    upload_export(pro_account)
    assert sign_up(client).request("GET", "/files").json == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_user_cannot_change_a_file(client, account, method):
    path = create_photo(account)
    expected_content = account.request("GET", path).data
    sign_up(client).request(method, path, data=encode_image(size=(9, 9)), content_type="image/jpeg")
    assert account.request("GET", path).data == expected_content


def test_repeated_put_keeps_one_object(account, external_services):
    path = create_photo(account)
    assert upload_photo(account, path).status_code == 200
    assert (account.request("GET", path).status_code, count_objects(external_services)) == (200, 1)


def test_delete_removes_the_object_and_may_be_repeated(account, external_services):
    path = create_photo(account)
    assert [account.request("DELETE", path).status_code for _ in range(2)] == [204, 204]
    assert (account.request("GET", path).status_code, count_objects(external_services)) == (404, 0)


def test_file_of_10_mb_is_accepted(pro_account):
    assert upload_export(pro_account, content=b"a" * MAX_FILE_BYTES).json["byteCount"] == MAX_FILE_BYTES


def test_larger_file_is_refused(pro_account):
    response = upload_export(pro_account, content=b"a" * (MAX_FILE_BYTES + 1))
    assert get_error(response) == (413, "payload_too_large")


def test_larger_chunked_file_is_refused_and_not_truncated(pro_account):
    response = pro_account.request(
        "PUT",
        f"{build_file_path()}?name=health.csv",
        input_stream=BytesIO(b"a" * (MAX_FILE_BYTES + 100)),
        headers={"Content-Type": "text/csv", "Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )
    assert get_error(response) == (413, "payload_too_large")


def test_other_media_type_is_refused(account):
    assert get_error(upload_photo(account, content_type="text/html")) == (422, "unsupported_file")


@pytest.mark.parametrize(("setting", "limit"), [("FILE_QUOTA_COUNT", 1), ("FILE_QUOTA_BYTES", 1000)])
def test_quota_refuses_a_further_photo_but_not_a_repeat(app, account, monkeypatch, setting, limit):
    monkeypatch.setitem(app.config, setting, limit)
    path = create_photo(account)
    assert get_error(upload_photo(account)) == (413, "storage_limit_reached")
    assert upload_photo(account, path).status_code == 200


def test_object_of_an_interrupted_upload_is_purged(app, account, external_services, monkeypatch):
    monkeypatch.setattr("hoofnote.services.file_uploads.restamp_horses", raise_unavailable)
    upload_photo(account)
    assert count_objects(external_services) == 1
    move_back(app, FileRemoval.due_at, timedelta(hours=1))
    run_job(app, "purge_removed_files")
    assert count_objects(external_services) == 0


def test_export_downloads_unchanged_under_its_name(pro_account):
    path = build_file_path()
    upload_export(pro_account, path, name="Éowyn.csv")
    response = pro_account.request("GET", path)
    assert (response.data, response.mimetype) == (CSV_CONTENT, "text/csv")
    assert response.headers["Content-Disposition"].endswith("filename*=UTF-8''%C3%89owyn.csv")


def test_export_requires_pro(account):
    assert get_error(upload_export(account)) == (402, "pro_required")


@pytest.mark.parametrize("name", [None, "", "health.html", "../health.csv", "a\r\nb.csv"])
def test_export_requires_a_csv_file_name(pro_account, name):
    assert list(upload_export(pro_account, name=name).json["fieldErrors"]) == ["name"]


def test_export_must_be_utf8(pro_account):
    assert get_error(upload_export(pro_account, content=b"\xff\xfe")) == (422, "unsupported_file")


def test_list_has_the_exports_newest_first(pro_account):
    create_photo(pro_account)
    for name in ("first.csv", "second.csv"):
        upload_export(pro_account, name=name)
    assert [file["name"] for file in pro_account.request("GET", "/files").json] == ["second.csv", "first.csv"]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_export_is_removed_after_30_days(app, pro_account, external_services, age_days, expected_count):
    upload_export(pro_account)
    move_back(app, StoredFile.created_at, timedelta(days=age_days))
    run_job(app, "remove_expired_files")
    assert len(pro_account.request("GET", "/files").json) == expected_count
    assert count_objects(external_services) == expected_count
