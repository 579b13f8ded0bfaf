import io
import struct

import pytest
from PIL import ExifTags, Image

from relay.models import Mail
from tests.support import deliver_mail, encode_image, get_error, get_text, post_photo


@pytest.fixture
def relay_photo(client, smtp):
    def post_and_receive(content):
        assert post_photo(client, content).status_code == 202
        deliver_mail()
        return next(smtp.messages[0].iter_attachments()).get_content()

    return post_and_receive


def test_each_recipient_gets_the_attachment(client, smtp):
    post_photo(client, to=["bo@example.com", "cy@example.com"])

    deliver_mail()

    attachments = [part for message in smtp.messages for part in message.iter_attachments()]
    assert [part.get_content_type() for part in attachments] == ["image/jpeg", "image/jpeg"]


@pytest.mark.parametrize(
    ("fields", "expected_subject"),
    [
        ({}, "Photo from ana@example.com"),
        ({"language": "fr"}, "Photo de ana@example.com"),
        ({"subject": "My taxi"}, "My taxi"),
    ],
)
def test_subject_defaults_to_the_senders_address(client, smtp, fields, expected_subject):
    post_photo(client, **fields)

    deliver_mail()

    assert smtp.messages[0]["Subject"] == expected_subject


def test_body_accompanies_the_photo(client, smtp):
    post_photo(client, body="Plate AB-123")

    deliver_mail()

    assert get_text(smtp.messages[0]).startswith("Plate AB-123\n\nThe photo is attached")


def test_repeated_key_writes_no_second_file(client, photo_directory):
    post_photo(client)

    assert post_photo(client).status_code == 202
    assert len(list(photo_directory.iterdir())) == 1


def test_metadata_and_trailing_bytes_are_removed(relay_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "secret"
    content = encode_image(exif=exif, comment="secret", xmp=b"secret") + b"secret"

    assert b"secret" not in relay_photo(content)


def test_exif_orientation_is_applied(relay_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert Image.open(io.BytesIO(relay_photo(encode_image((40, 20), exif=exif)))).size == (20, 40)


def test_malformed_exif_tag_does_not_prevent_delivery(relay_photo):
    # Each entry is tag, type, count and value. XResolution must be a rational, not ASCII.
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, 3, 1, 6)
    resolution = struct.pack("<HHI4s", ExifTags.Base.XResolution, 2, 3, b"72")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + orientation + resolution + bytes(4)

    assert Image.open(io.BytesIO(relay_photo(encode_image((40, 20), exif=exif)))).size == (20, 40)


def test_long_edge_is_reduced_to_1600_pixels(relay_photo):
    assert Image.open(io.BytesIO(relay_photo(encode_image((4000, 3000))))).size == (1600, 1200)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGB")],
)
def test_accepted_format_becomes_a_jpeg(relay_photo, image_format, mode):
    attachment = relay_photo(encode_image((2000, 20), image_format, mode))

    assert Image.open(io.BytesIO(attachment)).format == "JPEG"


def test_16_bit_grayscale_keeps_its_brightness(relay_photo):
    png = io.BytesIO()
    Image.new("I;16", (8, 8), 2**15).save(png, "PNG")

    assert Image.open(io.BytesIO(relay_photo(png.getvalue()))).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7", encode_image((400, 400))[:900], encode_image(image_format="TIFF")],
    ids=["pdf", "truncated", "tiff"],
)
def test_file_that_is_not_a_supported_image_is_rejected(client, content):
    assert get_error(post_photo(client, content)) == (400, "invalid_image", "image")


@pytest.mark.parametrize("size", [(4000, 1), (1, 4000)])
def test_image_too_narrow_to_scale_is_rejected(client, size):
    assert get_error(post_photo(client, encode_image(size))) == (400, "invalid_image", "image")


@pytest.mark.parametrize("size", [(10_000, 5001), (20_000, 10_000)])
def test_image_over_50_megapixels_is_rejected(client, size):
    response = post_photo(client, encode_image(size, "PNG", "1"))

    assert get_error(response) == (400, "too_large", "image")


@pytest.mark.parametrize(("size_mib", "expected_status"), [(10, 400), (13, 413)])
def test_file_over_10_mib_is_rejected(client, size_mib, expected_status):
    response = post_photo(client, encode_image() + bytes(size_mib * 2**20))

    assert get_error(response) == (expected_status, "too_large", "image")


@pytest.mark.parametrize(
    ("field", "value"),
    [("to", []), ("to", ["invalid"]), ("subject", "a\nb"), ("body", "\x00"), ("image", "text")],
)
def test_invalid_value_is_rejected_by_field(client, field, value):
    status, _, error_field = get_error(post_photo(client, **{field: value}))

    assert (status, error_field, Mail.objects.count()) == (400, field, 0)


def test_form_with_too_many_fields_is_refused(client):
    response = post_photo(client, to=["bo@example.com"] * 2000)

    assert get_error(response) == (413, "too_large", None)


def test_form_without_a_boundary_is_rejected(client):
    response = client.generic("POST", "/mail/photo", "x", content_type="multipart/form-data")

    assert get_error(response) == (400, "parse_error", None)
