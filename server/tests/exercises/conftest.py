import pytest

from tests.exercises.support import Publisher


@pytest.fixture
def publisher(app, tmp_path):
    return Publisher(app, tmp_path)
