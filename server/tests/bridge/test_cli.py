import socket
from ipaddress import IPv4Address

import pytest
from click import BadParameter
from click.testing import CliRunner

from hotwell_adapter.bridge.cli import main
from hotwell_adapter.bridge.parameters import parse_heater_address, parse_server_url
from hotwell_adapter.bridge.state_directory import StateDirectory
from hotwell_adapter.echonet.transport import PORT, open_udp_transport

SECRET = "the-adapter-secret"


@pytest.fixture
def invoke_cli(tmp_path, bridge_address, device_address):
    (tmp_path / "secret").write_text(SECRET)
    environment = {
        "HOTWELL_SERVER_URL": f"http://{bridge_address}:{PORT}",
        "HOTWELL_ADAPTER_ID": "0123456789AB",
        "HOTWELL_SECRET_FILE": str(tmp_path / "secret"),
        "HOTWELL_HEATER_ADDRESS": device_address,
        "HOTWELL_LOCAL_ADDRESS": bridge_address,
        "HOTWELL_STATE_DIRECTORY": str(tmp_path),
    }
    return lambda *arguments: CliRunner().invoke(main, arguments, env=environment)


def test_discover_lists_the_independent_device(invoke_cli, device):
    result = invoke_cli("discover", f"--address={device.address}", "--timeout=3")
    assert result.stdout.splitlines() == [
        f"{device.address}  instance 1  TEST-HEATER",
        "  capabilities: fillBath, extraHeat, awayStop, shiftHeating",
    ]


def test_discover_says_what_to_check_when_nothing_answers(invoke_cli, device_address):
    result = invoke_cli("discover", f"--address={device_address}", "--timeout=1")
    assert (result.exit_code, "No water heater answered" in result.stderr) == (1, True)


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        (" HTTPS://hotwell.example.com/ ", "https://hotwell.example.com"),
        ("http://127.0.0.1:5000", "http://127.0.0.1:5000"),
        ("http://localhost:5000", "http://localhost:5000"),
        ("http://[::1]:5000", "http://[::1]:5000"),
    ],
)
def test_https_and_loopback_server_urls_are_accepted(text, expected_url):
    assert parse_server_url(text) == expected_url


@pytest.mark.parametrize(
    ("parse_value", "text"),
    [
        (parse_server_url, "http://hotwell.example.com"),
        (parse_server_url, "http://192.0.2.1"),
        (parse_server_url, "http://localhost.example.com"),
        (parse_server_url, "http://127.0.0.1@hotwell.example.com"),
        (parse_server_url, f"https://adapter:{SECRET}@hotwell.example.com"),
        (parse_server_url, "https://hotwell.example.com:port"),
        (parse_server_url, "https://["),
        (parse_server_url, "hotwell.example.com"),
        (parse_heater_address, "heater"),
        (parse_heater_address, "224.0.23.0"),
        (parse_heater_address, "255.255.255.255"),
    ],
)
def test_invalid_address_is_rejected(parse_value, text):
    with pytest.raises(BadParameter) as raised:
        parse_value(text)
    assert SECRET not in raised.value.message


def test_run_names_the_invalid_option(invoke_cli, bridge_address):
    result = invoke_cli("run", f"--server-url=ftp://{bridge_address}")
    assert result.exit_code == 2
    assert "'--server-url': must start with https://" in result.stderr


def test_secret_given_in_place_of_its_file_is_not_printed(invoke_cli):
    result = invoke_cli("run", f"--secret-file={SECRET}")
    assert "must name a readable file" in result.stderr
    assert SECRET not in result.output


@pytest.mark.parametrize("content", [b"", b'{"secret": "the-adapter-secret"}', b"\xff"])
def test_secret_file_with_other_content_is_rejected(invoke_cli, tmp_path, content):
    (tmp_path / "secret").write_bytes(content)
    result = invoke_cli("run")
    assert "only the adapter's secret" in result.stderr
    assert SECRET not in result.output


def test_run_reports_a_port_in_use(invoke_cli, bridge_address):
    with open_udp_transport(IPv4Address(bridge_address)):
        assert "Cannot listen on" in invoke_cli("run").stderr


def test_second_bridge_cannot_share_a_state_directory(invoke_cli, tmp_path):
    with StateDirectory(tmp_path).acquire_lock():
        assert "another bridge holds its lock" in invoke_cli("run").stderr


def test_pair_needs_a_running_bridge(invoke_cli, tmp_path):
    assert "No bridge is running" in invoke_cli("pair").stderr
    assert not StateDirectory(tmp_path).take_pairing_request()


def test_pairing_request_does_not_outlive_its_process(tmp_path):
    directory = StateDirectory(tmp_path)
    directory.request_pairing()
    with directory.acquire_lock():
        assert not directory.take_pairing_request()


def test_transport_skips_malformed_datagrams(bridge_address, device_address):
    datagram = bytes.fromhex("10810003026b0105ff017101e300")
    with (
        open_udp_transport(IPv4Address(bridge_address)) as transport,
        socket.socket(type=socket.SOCK_DGRAM) as sender,
    ):
        sender.bind((device_address, 0))
        for payload in (b"", b"not a frame", datagram[:-1], datagram):
            sender.sendto(payload, (bridge_address, PORT))
        address, frame = next(transport.receive_frames(timeout_seconds=30))
    assert (str(address), frame.properties) == (device_address, ((0xE3, b""),))
