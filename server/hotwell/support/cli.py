from typing import BinaryIO

import click
from flask.cli import AppGroup

from hotwell.database import db
from hotwell.support.manuals import MAX_MANUAL_BYTES, store_manual

manual_commands = AppGroup("manuals", help="Manage heater manuals.")


@manual_commands.command("add")
@click.argument("model")
@click.argument("file", type=click.File("rb"))
def add_manual(model: str, file: BinaryIO) -> None:
    """Add or replace the PDF or HTML manual of MODEL."""
    try:
        manual = store_manual(model, file.read(MAX_MANUAL_BYTES + 1))
    except ValueError as error:
        raise click.ClickException(str(error)) from None
    db.session.commit()
    click.echo(f"Stored a {manual.format} manual for model {manual.model}")
