from typing import Any
from uuid import UUID

from hoofnote.api import Blueprint
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.schemas import records as schemas
from hoofnote.services import record_deletion, record_writes
from hoofnote.services.record_types import HEALTH_EVENTS, HORSES, PROVIDERS, RIDES, RecordType

blueprint = Blueprint("records", __name__)


def add_record_routes(
    path: str, record_type: RecordType, input_schema: type[schemas.RecordInputSchema]
) -> None:
    rule = f"{path}/<uuid:id>"
    component_name = input_schema.__name__.removesuffix("InputSchema")

    @blueprint.put(rule, endpoint=f"put_{record_type.table.name}")
    @require_session
    @blueprint.arguments(input_schema)
    @blueprint.alt_response(
        200, schema=schemas.describe_record_or_tombstone(component_name), description="OK", success=True
    )
    def put_record(values: dict[str, Any], id: UUID) -> dict[str, Any]:
        """Create or update a record, and return the version that won."""
        return record_writes.put_record(get_caller().user, record_type, id, values)

    @blueprint.delete(rule, endpoint=f"delete_{record_type.table.name}")
    @require_session
    @blueprint.response(204)
    def delete_record(id: UUID) -> None:
        """Delete a record permanently. Deleting a horse deletes its rides and health events."""
        record_deletion.delete_record(get_caller().user.id, record_type, id)


add_record_routes("/horses", HORSES, schemas.HorseInputSchema)
add_record_routes("/rides", RIDES, schemas.RideInputSchema)
add_record_routes("/health-events", HEALTH_EVENTS, schemas.HealthEventInputSchema)
add_record_routes("/providers", PROVIDERS, schemas.ProviderInputSchema)
