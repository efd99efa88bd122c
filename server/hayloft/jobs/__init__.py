"""Background work: the Celery application and after-commit dispatch."""
