from typing import Annotated, Self

from pydantic import Field, model_validator

from dawuro.auth.schemas import DisplayName
from dawuro.geometry import Point
from dawuro.schemas import Schema, Trimmed

AreaName = Annotated[str, Field(min_length=1, max_length=200), Trimmed]


class UpdateProfileRequest(Schema):
    """An omitted field keeps its value. A null `homeArea` and `homePoint` remove the area."""

    display_name: DisplayName | None = None
    home_area: AreaName | None = None
    home_point: Point | None = None

    @model_validator(mode="after")
    def require_complete_area(self) -> Self:
        if (self.home_area is None) != (self.home_point is None):
            raise ValueError("homeArea and homePoint must be set together")
        return self
