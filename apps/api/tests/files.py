"""Builders and helpers for tests of stored files."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from hoofnote.errors import ServiceUnavailableError
from hoofnote.tasks.jobs import JOBS

CSV_CONTENT = '\ufeff"horse","notes"\r\n"Éowyn","said ""no"", twice"\r\n'.encode()


def encode_image(image_format="JPEG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(account, path=None, content=None, content_type="image/jpeg"):
    content = encode_image() if content is None else content
    return account.request("PUT", path or build_file_path(), data=content, content_type=content_type)


def upload_export(account, path=None, name="health.csv", content=CSV_CONTENT):
    options = {"data": content, "content_type": "text/csv; charset=utf-8", "query_string": {"name": name}}
    return account.request("PUT", path or build_file_path(), **options)


def build_file_path():
    return f"/files/{uuid4()}"


def create_photo(account, **options):
    path = build_file_path()
    response = upload_photo(account, path, **options)
    assert response.status_code == 200, response.json
    return path


def count_objects(external_services):
    return sum(path.is_file() for path in external_services.file_storage.directory.rglob("*"))


def run_job(app, name):
    with app.app_context():
        JOBS[name]()


def raise_unavailable(*_arguments):
    raise ServiceUnavailableError("The service under test")
