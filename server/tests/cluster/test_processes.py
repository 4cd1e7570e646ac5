"""Two production processes that share PostgreSQL and Redis."""

import pytest
import requests

from benchmarks.harness.deployment import start_deployment
from benchmarks.harness.phones import Phone
from tests.support.households import FILL_BATH
from tests.support.live_server import wait_until

pytestmark = pytest.mark.cluster

USER_LIMIT = 20


class Cluster:
    def __init__(self, deployment):
        self.deployment = deployment
        self.redis = deployment.start_redis()
        limits = {"USER_RATE_LIMIT": f"{USER_LIMIT}/hour", "AUTH_RATE_LIMIT": "1/hour"}
        self.phone_server, self.adapter_server = (
            deployment.start_server(TRUSTED_PROXY_COUNT="1", **limits) for _ in range(2)
        )


@pytest.fixture(scope="module")
def cluster():
    with start_deployment() as deployment:
        yield Cluster(deployment)


@pytest.fixture
def phone(cluster):
    """A connected phone whose heater's adapter is online on the other process."""
    [household] = cluster.deployment.create_households(1)
    adapters = cluster.deployment.start_adapters(cluster.adapter_server, [household])
    source = "heater_statuses WHERE online AND adapter_id = %s"
    wait_until(lambda: cluster.deployment.count_rows(source, household.credentials.adapter_id), 60)
    phone = Phone(cluster.phone_server.url, household)
    phone.connect()
    yield phone
    phone.disconnect()
    adapters.stop()


def send_command(phone):
    return phone.send_request("POST", f"{phone.household.path}/commands", FILL_BATH).json()["id"]


def read_health(server):
    response = requests.get(f"{server.url}/health", timeout=30)
    return response.status_code, response.json().get("status")


def count_subscribers(cluster):
    with cluster.redis.create_client() as client:
        return client.pubsub_numsub("flask-socketio")[0][1]


def test_command_reaches_an_adapter_on_another_process(phone):
    command_id = send_command(phone)
    assert wait_until(lambda: command_id in phone.done_at_seconds)


def test_sign_out_closes_a_socket_on_another_process(cluster, phone):
    Phone(cluster.adapter_server.url, phone.household).send_request("POST", "/auth/logout")
    assert wait_until(lambda: not phone.is_connected)


def test_user_rate_limit_is_shared(cluster):
    [household] = cluster.deployment.create_households(1)
    phones = [
        Phone(server.url, household) for server in (cluster.phone_server, cluster.adapter_server)
    ]
    statuses = [phones[index % 2].send_request("GET", "/me").status_code for index in range(21)]
    assert statuses == [200] * USER_LIMIT + [429]


def test_anonymous_rate_limit_counts_the_address_that_the_proxy_reports(cluster):
    def sign_in_from(address):
        url, headers = f"{cluster.phone_server.url}/auth/login", {"X-Forwarded-For": address}
        return requests.post(url, json={}, headers=headers, timeout=30).status_code

    assert list(map(sign_in_from, ["192.0.2.1", "192.0.2.2", "192.0.2.1"])) == [422, 422, 429]


def test_rooms_work_again_after_redis_restarts(cluster, phone):
    cluster.redis.kill()
    assert read_health(cluster.phone_server) == (200, "degraded")
    cluster.redis.start()
    wait_until(lambda: count_subscribers(cluster) == 2, 90)
    command_id = send_command(phone)
    assert wait_until(lambda: command_id in phone.done_at_seconds)


def test_health_follows_a_postgresql_restart(cluster):
    cluster.deployment.postgres.stop()
    assert read_health(cluster.phone_server) == (503, None)
    cluster.deployment.postgres.start()
    assert wait_until(lambda: read_health(cluster.phone_server) == (200, "ok"))


def test_shutdown_closes_sockets_and_leaves_no_connection_row(cluster, phone):
    cluster.phone_server.stop()
    exit_code = cluster.phone_server.process.returncode
    row_count = cluster.deployment.count_rows(
        "phone_connections WHERE session_id = %s", phone.household.session_id
    )
    cluster.phone_server.start()
    assert (exit_code, row_count) == (0, 0)
    assert "timeout" not in cluster.phone_server.log_path.read_text()


def test_command_sent_during_a_restart_runs_when_the_adapter_returns(cluster, phone):
    cluster.adapter_server.stop()
    command_id = send_command(phone)
    cluster.adapter_server.start()
    assert wait_until(lambda: command_id in phone.done_at_seconds, 60)
