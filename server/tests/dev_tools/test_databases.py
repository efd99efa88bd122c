import pytest

from dev.databases import create_database_if_absent


@pytest.fixture
def exit_message(tmp_path):
    """The message for a URL whose socket directory has no server."""
    with pytest.raises(SystemExit) as exit_info:
        create_database_if_absent(f"postgresql://alex:carrot@/hayloft_dev?host={tmp_path}")
    return str(exit_info.value)


def test_unreachable_database_message_names_the_setting(exit_message):
    assert "DATABASE_URL" in exit_message


def test_unreachable_database_message_hides_the_password(exit_message):
    assert "carrot" not in exit_message
