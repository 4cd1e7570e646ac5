"""Converters for options. Their errors never repeat a value that could be a secret."""

import re
from ipaddress import IPv4Address, ip_address
from pathlib import Path
from urllib.parse import urlsplit

import click

_SECRET_PATTERN = re.compile(rb"[!-~]{1,128}")


def parse_server_url(text: str) -> str:
    try:
        url = urlsplit(text.strip())
        is_valid = bool(url.hostname) and url.port != 0
    except ValueError:
        is_valid = False
    if not is_valid:
        raise click.BadParameter("must be an address such as https://hotwell.example.com")
    if "@" in url.netloc or url.path.strip("/") or url.query or url.fragment:
        raise click.BadParameter("must have only a scheme, a host and a port")
    if url.scheme != "https" and not (url.scheme == "http" and _is_loopback(url.hostname or "")):
        raise click.BadParameter("must start with https://, unless the host is a loopback address")
    return f"{url.scheme}://{url.netloc}"


def _is_loopback(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


def parse_ip_address(text: str) -> IPv4Address:
    try:
        return IPv4Address(text.strip())
    except ValueError as error:
        raise click.BadParameter("must be an IPv4 address such as 192.168.1.20") from error


def parse_heater_address(text: str) -> IPv4Address:
    address = parse_ip_address(text)
    if address.is_multicast or address.is_unspecified or address.is_reserved:
        raise click.BadParameter("must be the address of one device")
    return address


def read_secret_file(path: str) -> str:
    try:
        secret = Path(path).read_bytes().strip()
    except OSError as error:
        raise click.BadParameter(f"must name a readable file ({error.strerror})") from None
    if not _SECRET_PATTERN.fullmatch(secret):
        raise click.BadParameter("must name a file that contains only the adapter's secret")
    return secret.decode()
