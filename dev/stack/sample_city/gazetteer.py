"""The named cities, districts and landmarks of the sample city."""

import csv
from dataclasses import dataclass
from pathlib import Path

TAGS_BY_KIND = {
    "city": {"place": "city"},
    "district": {"place": "neighbourhood"},
    "mall": {"shop": "mall"},
    "university": {"amenity": "university"},
    "hospital": {"amenity": "hospital"},
    "attraction": {"tourism": "attraction"},
}


@dataclass(frozen=True)
class SamplePlace:
    kind: str
    name_en: str
    name_ar: str
    lat: float
    lng: float


# Both lie on main roads, 12.3 km apart by Valhalla's route in either direction.
AL_OLAYA = SamplePlace("district", "Al Olaya", "حي العليا", 24.6951, 46.6802)
AL_AQIQ = SamplePlace("district", "Al Aqiq", "حي العقيق", 24.765517, 46.61708)


def read_table(file_name: str) -> list[dict[str, str]]:
    with (Path(__file__).parent / file_name).open(encoding="utf-8") as file:
        return list(csv.DictReader(file))


def list_sample_places() -> list[SamplePlace]:
    others = [
        SamplePlace(
            row["kind"], row["name_en"], row["name_ar"], float(row["lat"]), float(row["lng"])
        )
        for row in read_table("places.csv")
    ]
    return [AL_OLAYA, AL_AQIQ, *others]


def build_name_tags(name_en: str, name_ar: str) -> dict[str, str]:
    return {"name": name_ar, "name:ar": name_ar, "name:en": name_en}
