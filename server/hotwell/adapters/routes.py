import json
from pathlib import Path

import click
import segno
from apiflask import APIBlueprint
from pydantic import TypeAdapter, ValidationError

from hotwell.accounts.authentication import get_current_session, token_auth
from hotwell.adapters import service
from hotwell.adapters.schemas import AdapterId, PairingResponse
from hotwell.database import db
from hotwell.errors import InvalidFieldError
from hotwell.rate_limits import enforce_rate_limit

# The app polls every 2 s while it links.
PAIRING_LIMIT_PER_USER = "90/minute"

blueprint = APIBlueprint("adapters", __name__, cli_group="adapters")
_adapter_id_validator: TypeAdapter[str] = TypeAdapter(AdapterId)


@blueprint.get("/adapters/<adapter_id>/pairing")
@blueprint.auth_required(token_auth)
@blueprint.output(PairingResponse)
def get_pairing(adapter_id: str) -> PairingResponse:
    enforce_rate_limit(PAIRING_LIMIT_PER_USER, "pairing", get_current_session().user_id)
    try:
        normalized_id = _adapter_id_validator.validate_python(adapter_id)
    except ValidationError:
        raise InvalidFieldError("adapterId", "must be 12 hexadecimal characters") from None
    return PairingResponse(state=service.get_pairing_state(normalized_id))


@blueprint.cli.command("create")
@click.option(
    "--label-directory",
    type=click.Path(exists=True, file_okay=False, writable=True, path_type=Path),
    default=".",
    help="Where to write the QR label.",
)
def create_adapter(label_directory: Path) -> None:
    """Issue an adapter, and print its ID, its secret and the path of its QR label."""
    credentials = service.issue_adapter()
    label_path = label_directory / f"adapter-{credentials.adapter_id}.svg"
    segno.make_qr(credentials.adapter_id).save(str(label_path), scale=8, light="white")
    db.session.commit()
    click.echo(json.dumps({**credentials.model_dump(), "label": str(label_path)}))
