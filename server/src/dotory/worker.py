"""The worker entry: `celery --app dotory.worker worker --beat`."""

from dotory.config import WorkerConfig
from dotory.jobs import create_celery_app

app = create_celery_app(WorkerConfig())
