"""The production entry point of the Celery worker and scheduler."""

from hoofnote.tasks.celery_app import create_celery
from hoofnote.wsgi import app as flask_app

celery = create_celery(flask_app)
