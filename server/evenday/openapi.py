"""Adjustments to the document that `flask spec` writes, from which the app generates its types."""

import json
import re

from apiflask import APIFlask
from pydantic.json_schema import JsonSchemaValue

from evenday.errors import ErrorResponse

COMPONENT_PREFIX = "#/components/schemas/"


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_process_spec)


def _process_spec(spec: JsonSchemaValue | str) -> JsonSchemaValue:
    spec = _merge_nested_components(spec)
    _add_error_responses(spec)
    _remove_defaults(spec)
    return spec


def _merge_nested_components(spec: JsonSchemaValue | str) -> JsonSchemaValue:
    """Rename APIFlask's `Parent.Child` components to `Child`, so that each type appears once."""
    merged: JsonSchemaValue = json.loads(
        re.sub(rf"{COMPONENT_PREFIX}\w+\.", COMPONENT_PREFIX, json.dumps(spec))
    )
    components = merged["components"]
    schemas = {name.split(".")[-1]: schema for name, schema in components["schemas"].items()}
    components["schemas"] = dict(sorted(schemas.items()))
    return merged


def _add_error_responses(spec: JsonSchemaValue) -> None:
    schema = ErrorResponse.model_json_schema(ref_template=COMPONENT_PREFIX + "{model}")
    spec["components"]["schemas"].update(schema.pop("$defs"), ErrorResponse=schema)
    content = {"application/json": {"schema": {"$ref": f"{COMPONENT_PREFIX}ErrorResponse"}}}
    for operations in spec["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"description": "Error", "content": content}


def _remove_defaults(spec: JsonSchemaValue) -> None:
    """Drop `default`, which makes openapi-typescript type an optional property as required."""
    for schema in spec["components"]["schemas"].values():
        for property_schema in schema.get("properties", {}).values():
            property_schema.pop("default", None)
