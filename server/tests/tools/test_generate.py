import json

from tools import generate


def test_openapi_file_is_current():
    assert json.loads(generate.OPENAPI_PATH.read_bytes()) == generate.build_openapi_document()


def test_catalog_mirror_is_current():
    assert json.loads(generate.MIRROR_PATH.read_bytes()) == generate.build_catalog_mirror()
