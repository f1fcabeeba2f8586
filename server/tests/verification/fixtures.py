import re

import pytest


@pytest.fixture
def read_code(run_tasks, sent_messages):
    """A function that sends the queued messages and returns the code in the last one."""

    def read_code():
        run_tasks()
        return re.search(r"\b\d{6}\b", sent_messages[-1].text).group()

    return read_code
