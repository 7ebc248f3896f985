from celery import shared_task

from sharing import purge


@shared_task(ignore_result=True)
def purge_expired_data() -> None:
    purge.delete_expired_rows()
    purge.compact_database()
