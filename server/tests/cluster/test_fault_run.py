import json
import subprocess
import sys

import pytest

from tests.support.live_server import SERVER_DIRECTORY

pytestmark = pytest.mark.cluster


def test_short_fault_run_has_no_violation():
    result = subprocess.run(
        [sys.executable, "-m", "benchmarks.faults", "--commands=100", "--rounds=1"],
        cwd=SERVER_DIRECTORY,
        stdout=subprocess.PIPE,
        text=True,
    )
    report = json.loads(result.stdout.splitlines()[-1])
    assert report["violations"] == []
    assert report["commandCounts"]["done"] > 0
    assert report["drawCount"] > 0
