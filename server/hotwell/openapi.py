"""Post-processes APIFlask's OpenAPI document so that generated types are exact."""

import json
import re
from typing import Any

from hotwell.errors import ErrorCode, ErrorResponse


def process_spec(spec: Any) -> dict[str, Any]:
    flattened = _flatten_schema_names(spec)
    _describe_errors(flattened)
    return flattened


def _flatten_schema_names(spec: dict[str, Any]) -> dict[str, Any]:
    """APIFlask registers a nested model once per parent, as `Parent.Child`; keep one `Child`."""
    text = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(spec))
    flattened: dict[str, Any] = json.loads(text)
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flattened["components"]["schemas"].items():
        schema.pop("$defs", None)
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas are named {name}")
    flattened["components"]["schemas"] = schemas
    return flattened


def _describe_errors(spec: dict[str, Any]) -> None:
    schemas = spec["components"]["schemas"]
    schemas.pop("HTTPError", None)
    schemas.pop("ValidationError", None)
    codes = {code.value for subclass in ErrorCode.__subclasses__() for code in subclass}
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(codes)}
    schemas["ErrorResponse"] = ErrorResponse.model_json_schema()
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    spec["components"]["responses"] = {
        "Error": {
            "description": "A refusal or failure",
            "content": {
                "application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}
            },
        }
    }
    for operations in spec["paths"].values():
        for operation in operations.values():
            responses = operation["responses"]
            operation["responses"] = {
                **{status: reply for status, reply in responses.items() if status < "400"},
                "default": {"$ref": "#/components/responses/Error"},
            }
