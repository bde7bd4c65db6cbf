import shutil
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from roundwell.double_checks.photos import delete_expired_photos
from tests.support.double_checks import post_check_request, request_check
from tests.support.rounds import read_error, read_invalid_fields

FIVE_MEGABYTES = 5 * 1024 * 1024


def encode_image(size=(40, 20), mode="RGB", image_format="JPEG", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, format=image_format, **options)
    return output.getvalue()


async def post_photo(client, administration, content):
    files = {"file": ("dose.jpg", content, "image/jpeg")}
    return await client.post(f"/administrations/{administration['id']}/photos", files=files)


async def upload_photo(client, administration, content):
    return (await post_photo(client, administration, content)).raise_for_status().json()["id"]


async def download_photo(client, photo_id):
    return (await client.get(f"/photos/{photo_id}")).raise_for_status().content


@pytest.fixture
async def photo_id(nurse_client, high_risk_dose):
    return await upload_photo(nurse_client, high_risk_dose, encode_image())


@pytest.fixture
def run_retention(run_service, settings, clock):
    async def run():
        await run_service(
            delete_expired_photos,
            photo_directory=settings.photo_directory,
            retention_days=30,
            now=clock.now,
        )

    return run


async def test_teammate_gets_an_uncacheable_jpeg(checker_client, photo_id):
    response = await checker_client.get(f"/photos/{photo_id}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "no-store"
    assert Image.open(BytesIO(response.content)).size == (40, 20)


@pytest.mark.parametrize(("image_format", "mode"), [("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")])
async def test_other_formats_are_stored_as_jpeg(nurse_client, high_risk_dose, image_format, mode):
    content = encode_image(mode=mode, image_format=image_format)

    photo_id = await upload_photo(nurse_client, high_risk_dose, content)

    assert Image.open(BytesIO(await download_photo(nurse_client, photo_id))).format == "JPEG"


async def test_metadata_is_removed(nurse_client, high_risk_dose):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "Canal Street 12"
    content = encode_image(exif=exif, comment="Canal Street 12", xmp=b"Canal Street 12")

    photo_id = await upload_photo(nurse_client, high_risk_dose, content)

    assert content.count(b"Canal Street") == 3
    assert b"Canal Street" not in await download_photo(nurse_client, photo_id)


async def test_orientation_is_applied_to_the_pixels(nurse_client, high_risk_dose):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo_id = await upload_photo(nurse_client, high_risk_dose, encode_image((40, 20), exif=exif))

    assert Image.open(BytesIO(await download_photo(nurse_client, photo_id))).size == (20, 40)


async def test_large_photo_is_scaled_down(nurse_client, high_risk_dose):
    photo_id = await upload_photo(nurse_client, high_risk_dose, encode_image((4096, 1024)))

    assert Image.open(BytesIO(await download_photo(nurse_client, photo_id))).size == (2048, 512)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image((400, 400))[:-900], encode_image(image_format="GIF")],
    ids=["empty", "pdf", "truncated", "gif"],
)
async def test_upload_refuses_invalid_image(nurse_client, high_risk_dose, content):
    response = await post_photo(nurse_client, high_risk_dose, content)

    assert read_error(response) == (422, "invalid_image")


async def test_upload_refuses_more_than_25_megapixels(nurse_client, high_risk_dose):
    content = encode_image((5001, 5000), mode="1", image_format="PNG")

    response = await post_photo(nurse_client, high_risk_dose, content)

    assert response.status_code == 422
    assert "25000000 pixels" in response.json()["message"]


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(FIVE_MEGABYTES, 200), (FIVE_MEGABYTES + 1, 413)]
)
async def test_upload_limit_is_5_megabytes(
    nurse_client, high_risk_dose, byte_count, expected_status
):
    content = encode_image().ljust(byte_count, b"\0")

    response = await post_photo(nurse_client, high_risk_dose, content)

    assert response.status_code == expected_status


async def test_check_refers_to_its_photo(nurse_client, high_risk_dose, checker, photo_id):
    check = await request_check(nurse_client, high_risk_dose, checker, photoId=photo_id)

    assert check["photoId"] == photo_id


async def test_check_refuses_photo_of_another_dose(
    nurse_client, high_risk_dose, normal_dose, checker
):
    photo_id = await upload_photo(nurse_client, normal_dose, encode_image())

    response = await post_check_request(nurse_client, high_risk_dose, checker, photoId=photo_id)

    assert read_invalid_fields(response) == ["photoId"]


async def test_retention_keeps_photo_for_30_days(nurse_client, photo_id, clock, run_retention):
    clock.advance(days=30)

    await run_retention()

    assert (await nurse_client.get(f"/photos/{photo_id}")).status_code == 200


async def test_retention_deletes_photo_after_31_days(
    nurse_client, photo_id, clock, settings, run_retention
):
    clock.advance(days=31)

    await run_retention()

    assert (await nurse_client.get(f"/photos/{photo_id}")).status_code == 404
    assert list(settings.photo_directory.iterdir()) == []


async def test_outsider_cannot_upload(outsider_client, high_risk_dose):
    assert (await post_photo(outsider_client, high_risk_dose, encode_image())).status_code == 404


async def test_outsider_cannot_download(outsider_client, photo_id):
    assert (await outsider_client.get(f"/photos/{photo_id}")).status_code == 404


async def test_photo_whose_file_is_missing_is_not_found(checker_client, photo_id, settings):
    shutil.rmtree(settings.photo_directory)

    assert read_error(await checker_client.get(f"/photos/{photo_id}")) == (404, "not_found")


@pytest.mark.usefixtures("photo_id")
async def test_second_photo_is_not_confused_with_the_first(nurse_client, high_risk_dose):
    second_id = await upload_photo(nurse_client, high_risk_dose, encode_image(size=(10, 30)))

    content = await download_photo(nurse_client, second_id)

    assert Image.open(BytesIO(content)).size == (10, 30)
