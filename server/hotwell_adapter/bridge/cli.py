import logging
import signal
import sqlite3
import threading
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from ipaddress import IPv4Address
from pathlib import Path

import click

from hotwell_adapter.bridge import parameters
from hotwell_adapter.bridge.state_directory import DirectoryLockedError, StateDirectory
from hotwell_adapter.client import PAIRING_WINDOW_SECONDS, AdapterClient
from hotwell_adapter.echonet.device import Device
from hotwell_adapter.echonet.discovery import discover_heaters
from hotwell_adapter.echonet.driver import EchonetDriver
from hotwell_adapter.echonet.state import StateFile
from hotwell_adapter.echonet.transport import MULTICAST_GROUP, PORT, Transport, open_udp_transport
from hotwell_adapter.store import AdapterStore

LOOP_INTERVAL_SECONDS = 0.5

local_address_option = click.option(
    "--local-address",
    envvar="HOTWELL_LOCAL_ADDRESS",
    type=parameters.parse_ip_address,
    metavar="IP",
    default="0.0.0.0",
    help="This computer's address on the heater's network, if it is on several networks.",
)
state_directory_option = click.option(
    "--state-directory",
    "state_path",
    envvar="HOTWELL_STATE_DIRECTORY",
    type=click.Path(file_okay=False, readable=False, path_type=Path),
    default="/var/lib/hotwell-bridge",
    help="Where the bridge keeps what must survive a restart.",
)


@click.group(context_settings={"show_default": True})
def main() -> None:
    """Connect an ECHONET Lite water heater to Hotwell."""
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(message)s")


@main.command("discover")
@click.option(
    "--address",
    type=parameters.parse_ip_address,
    metavar="IP",
    default=str(MULTICAST_GROUP),
    help="One device to ask, in place of the whole network.",
)
@click.option(
    "--timeout", "timeout_seconds", type=click.IntRange(1, 60), default=5, help="Seconds."
)
@local_address_option
def list_heaters(address: IPv4Address, timeout_seconds: int, local_address: IPv4Address) -> None:
    """List the water heaters on the home network."""
    with _open_transport(local_address) as transport:
        heaters = discover_heaters(transport, address, timeout_seconds)
    if not heaters:
        raise click.ClickException(
            "No water heater answered. Check that ECHONET Lite is turned on for the heater, "
            "and that it is on the same network as this computer."
        )
    for heater in heaters:
        info = heater.device_info
        click.echo(f"{heater.address}  instance {heater.instance}  {info.model or 'unknown model'}")
        click.echo(f"  capabilities: {', '.join(info.capabilities) or 'none'}")


@main.command("run")
@click.option(
    "--server-url",
    envvar="HOTWELL_SERVER_URL",
    type=parameters.parse_server_url,
    metavar="URL",
    required=True,
    help="The Hotwell server's https:// address.",
)
@click.option(
    "--adapter-id",
    envvar="HOTWELL_ADAPTER_ID",
    required=True,
    help="The ID that `flask adapters create` printed.",
)
@click.option(
    "--secret-file",
    "secret",
    envvar="HOTWELL_SECRET_FILE",
    type=parameters.read_secret_file,
    metavar="FILE",
    required=True,
    help="A file that contains the adapter's secret.",
)
@click.option(
    "--heater-address",
    envvar="HOTWELL_HEATER_ADDRESS",
    type=parameters.parse_heater_address,
    metavar="IP",
    required=True,
    help="The address that `discover` printed.",
)
@click.option(
    "--heater-instance",
    envvar="HOTWELL_HEATER_INSTANCE",
    type=click.IntRange(1, 127),
    default=1,
    help="The instance that `discover` printed.",
)
@local_address_option
@state_directory_option
def run_bridge(
    server_url: str,
    adapter_id: str,
    secret: str,
    heater_address: IPv4Address,
    heater_instance: int,
    local_address: IPv4Address,
    state_path: Path,
) -> None:
    """Connect the heater to the server until stopped."""
    directory = StateDirectory(state_path)
    with ExitStack() as stack:
        with _report_directory_errors(directory):
            stack.enter_context(directory.acquire_lock())
            store = AdapterStore(directory.store_path)
            state_file = StateFile(directory.driver_state_path)
        transport = stack.enter_context(_open_transport(local_address))
        driver = EchonetDriver(Device(transport, heater_address, heater_instance), state_file)
        client = AdapterClient(
            server_url=server_url, adapter_id=adapter_id, secret=secret, driver=driver, store=store
        )
        _poll_until_signalled(client, directory)


@main.command("pair")
@state_directory_option
def press_pairing_button(state_path: Path) -> None:
    """Press the running bridge's pairing button."""
    directory = StateDirectory(state_path)
    with _report_directory_errors(directory):
        if not directory.is_bridge_running():
            raise click.ClickException(f"No bridge is running in {state_path}. Start it first.")
        directory.request_pairing()
    click.echo(f"Link the heater in the app within {PAIRING_WINDOW_SECONDS // 60} minutes.")


def _poll_until_signalled(client: AdapterClient, directory: StateDirectory) -> None:
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    with ThreadPoolExecutor() as pool:
        polling = pool.submit(client.run_until_stopped, stop_event, LOOP_INTERVAL_SECONDS)
        try:
            while not stop_event.wait(LOOP_INTERVAL_SECONDS):
                if directory.take_pairing_request():
                    client.press_pairing_button()
        finally:
            stop_event.set()
        polling.result()


@contextmanager
def _open_transport(local_address: IPv4Address) -> Iterator[Transport]:
    with ExitStack() as stack:
        try:
            transport = stack.enter_context(open_udp_transport(local_address))
        except OSError as error:
            raise click.ClickException(
                f"Cannot listen on {local_address}, UDP port {PORT}: {error.strerror}. "
                "Check --local-address, and stop any other bridge or ECHONET Lite program."
            ) from error
        yield transport


@contextmanager
def _report_directory_errors(directory: StateDirectory) -> Iterator[None]:
    try:
        yield
    except (OSError, sqlite3.Error, DirectoryLockedError) as error:
        raise click.ClickException(f"Cannot use {directory.path}: {error}") from error
