import pytest

from dev.sample_manual import create_pdf
from hotwell.support.manuals import MAX_MANUAL_BYTES

PDF = create_pdf("Manual", ("Text",))


@pytest.fixture
def add_manual(app, tmp_path):
    def run_command(content, model="HW-460"):
        path = tmp_path / "manual"
        path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["manuals", "add", model, str(path)])

    return run_command


def list_manuals(household):
    items = household.owner.get(f"{household.path}/manuals").json["items"]
    return [(item["kind"], item["format"]) for item in items]


def test_model_without_a_manual_gets_the_guide(household):
    assert list_manuals(household) == [("guide", "html")]


def test_added_manual_is_served_for_its_model_in_any_case(household, add_manual):
    add_manual(PDF, model=" hw-460 ")
    assert household.owner.get(f"{household.path}/manuals/model").data == PDF


def test_adding_again_replaces_the_manual(household, add_manual):
    add_manual(PDF)
    add_manual("\ufeff<!DOCTYPE html><title>取扱説明書</title>".encode())
    assert list_manuals(household) == [("model", "html"), ("guide", "html")]


@pytest.mark.parametrize("content", [b"", b"plain text", b"\x89PNG\r\n"])
def test_other_formats_are_refused(add_manual, content):
    assert "neither a PDF nor an HTML" in add_manual(content).output


def test_oversized_manual_is_refused(add_manual):
    assert "larger than 30 MB" in add_manual(PDF + b" " * MAX_MANUAL_BYTES).output


@pytest.mark.parametrize(("language", "heading"), [("en", "Safety"), ("ja", "安全のために")])
def test_guide_is_in_the_requested_language(household, language, heading):
    assert (
        heading in household.owner.get(f"{household.path}/manuals/guide?language={language}").text
    )


@pytest.mark.parametrize("language", ["en", "ja"])
def test_faq_has_at_least_25_distinct_answers(user, language):
    items = user.get(f"/support/faq?language={language}").json["items"]
    assert len({item["answer"] for item in items}) >= 25
