"""Writes the catalog mirror and openapi.json. Run as `python -m tools.generate`."""

import json
from pathlib import Path
from typing import Any

from dotory.catalog.schemas import Catalog

SERVER_DIRECTORY = Path(__file__).parents[1]
CATALOG_DIRECTORY = SERVER_DIRECTORY.parent / "catalog"
MIRROR_PATH = SERVER_DIRECTORY / "src/dotory/catalog/catalog.json"
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def read_catalog_file(name: str) -> Any:
    return json.loads((CATALOG_DIRECTORY / name).read_bytes())


def build_catalog_mirror() -> dict[str, Any]:
    catalog = Catalog.model_validate(
        {
            **read_catalog_file("achievements.json"),
            "qualifications": read_catalog_file("qualifications.json"),
            "districts": read_catalog_file("districts.json"),
        }
    )
    return catalog.model_dump(mode="json", by_alias=True, exclude_unset=True)


def build_openapi_document() -> dict[str, Any]:
    # Imported late because the API loads the mirror, which may have just been rewritten.
    from dotory.api import create_api

    return create_api().openapi()


def write_json(path: Path, document: dict[str, Any]) -> None:
    path.write_text(json.dumps(document, ensure_ascii=False, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_json(MIRROR_PATH, build_catalog_mirror())
    write_json(OPENAPI_PATH, build_openapi_document())
