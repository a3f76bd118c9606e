from pydantic import Field

from humula.core.geo import CoordinatesText
from humula.core.schemas import Schema


class RouteQuery(Schema):
    origin: CoordinatesText = Field(alias="from")
    destination: CoordinatesText = Field(alias="to")


class Route(Schema):
    distance_meters: int
    duration_seconds: int
    polyline: str = Field(description="An encoded polyline with precision 5.")
    estimated: bool = Field(description="Routing failed, so this is the straight line × 1.3.")
