from humula.core.schemas import Schema


class SharedLink(Schema):
    url: str


class SharingState(Schema):
    """`url` is null while the move is not shared."""

    url: str | None
