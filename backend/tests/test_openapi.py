from pouncer.export_openapi import OPENAPI_PATH, render_openapi


def test_committed_openapi_file_matches_the_code():
    committed_document = OPENAPI_PATH.read_text(encoding="utf-8")

    assert committed_document == render_openapi(), "run: python -m pouncer.export_openapi"
