from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class StrictJsonProvider(DefaultJSONProvider):
    """Refuses deep nesting, which would overflow the standard parser's stack."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s)
