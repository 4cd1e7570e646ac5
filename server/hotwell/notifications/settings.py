from typing import Annotated, Self

from pydantic import AnyUrl, Field, FilePath, UrlConstraints, model_validator

from hotwell.settings import EnvironmentSettings

_HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True)]


class PushSettings(EnvironmentSettings):
    """A platform whose settings are all absent receives no pushes."""

    apns_url: _HttpsUrl | None = None
    apns_key_path: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_topic: str | None = None
    fcm_url: _HttpsUrl | None = None
    fcm_credentials_path: FilePath | None = None
    push_timeout_seconds: float = Field(default=10, gt=0, le=10)

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        for prefix in ("apns_", "fcm_"):
            values = {name: value for name, value in self if name.startswith(prefix)}
            missing_names = [name.upper() for name, value in values.items() if value is None]
            if 0 < len(missing_names) < len(values):
                raise ValueError(f"{', '.join(missing_names)} must be set too")
        return self
