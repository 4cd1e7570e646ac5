from tests.support.control import run_jobs_at as run_jobs_at
