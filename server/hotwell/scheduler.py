from collections.abc import Sequence
from datetime import UTC, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from hotwell.feature import Job
from hotwell.features import FEATURES
from hotwell.services import get_now, read_system_clock

JOBS: Sequence[Job] = [job for feature in FEATURES for job in feature.jobs]


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        job.run(get_now())


def run_all_jobs(app: Flask) -> None:
    for job in JOBS:
        run_job(app, job)


def start_scheduler(app: Flask) -> BackgroundScheduler:
    """Every job has its own worker, so that a stalled service delays no other job."""
    scheduler = BackgroundScheduler(
        timezone=UTC,
        executors={"default": ThreadPoolExecutor(len(JOBS))},
        job_defaults={"misfire_grace_time": None},
    )
    for job in JOBS:
        first_delay = timedelta(seconds=job.start_delay_seconds + job.interval_seconds)
        scheduler.add_job(
            run_job,
            "interval",
            (app, job),
            name=job.run.__name__,
            seconds=job.interval_seconds,
            start_date=read_system_clock() + first_delay,
        )
    scheduler.start()
    return scheduler
