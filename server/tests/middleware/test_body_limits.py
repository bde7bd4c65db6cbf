from uuid import uuid4

import pytest

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def patch_profile(nurse_client):
    return lambda content: nurse_client.patch("/me", content=content, headers=JSON_HEADERS)


async def test_body_of_exactly_one_megabyte_is_accepted(patch_profile):
    response = await patch_profile(b'{"onDuty": true}'.ljust(MEGABYTE))

    assert response.status_code == 200


async def test_larger_body_is_refused_with_its_limit(patch_profile):
    response = await patch_profile(b'{"onDuty": true}'.ljust(MEGABYTE + 1))

    assert response.status_code == 413
    assert response.json() == {
        "code": "payload_too_large",
        "message": "the body must be at most 1 MB",
    }


async def test_chunked_body_is_read_no_further_than_the_limit(patch_profile):
    chunk_indexes = []

    async def generate_chunks():
        for index in range(100):
            chunk_indexes.append(index)
            yield b" " * (MEGABYTE // 2)

    response = await patch_profile(generate_chunks())

    assert (response.status_code, chunk_indexes) == (413, [0, 1, 2])


async def test_chunked_body_within_the_limit_arrives_whole(patch_profile):
    async def generate_chunks():
        yield b'{"onDuty":'
        yield b" false}"

    assert (await patch_profile(generate_chunks())).json()["onDuty"] is False


@pytest.mark.parametrize(("megabytes", "expected_status"), [(5, 401), (6, 413)])
async def test_photo_upload_has_a_larger_limit(anonymous_client, megabytes, expected_status):
    response = await anonymous_client.post(
        f"/administrations/{uuid4()}/photos", files={"file": b"[" * megabytes * MEGABYTE}
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize("content", [b"[" * 65 + b"]" * 65, b'{"a":' * 100_000], ids=len)
async def test_deep_nesting_is_refused_with_its_limit(patch_profile, content):
    response = await patch_profile(content)

    assert response.json()["errors"] == [
        {"field": "body", "message": "must be nested at most 64 levels deep"}
    ]


async def test_brackets_in_a_string_are_not_nesting(nurse_client):
    body = {"token": '"\\' + "[{" * 100, "platform": "ios"}

    assert (await nurse_client.put("/me/push-token", json=body)).status_code == 204
