"""Writes `backend/openapi.json`, from which the app's API types are generated."""

import json
from pathlib import Path

from pouncer.events.schemas import EventsAuthentication, ServerEvent
from pouncer.main import create_api
from pouncer.social.schemas import SocialRedirect

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

# WebSocket messages and redirect parameters, which no OpenAPI operation can refer to.
STANDALONE_MODELS = (EventsAuthentication, ServerEvent, SocialRedirect)


def render_openapi() -> str:
    document = create_api().openapi()
    schemas = document["components"]["schemas"]
    for model in STANDALONE_MODELS:
        schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
        schemas.update(schema.pop("$defs", {}))
        schemas[model.__name__] = schema
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
