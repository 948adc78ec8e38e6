"""Requests that many tests make, with valid defaults."""

from io import BytesIO

from PIL import Image

EMAIL = "owner@example.com"
OTHER_EMAIL = "other@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"
TAKEN_AT = "2026-03-01T09:30:00Z"


def encode_image(image_format="JPEG", size=(64, 48), **options):
    output = BytesIO()
    Image.effect_noise(size, 64).convert("RGB").save(output, image_format, **options)
    return output.getvalue()


JPEG = encode_image()


def get_token(auth_response):
    return auth_response.raise_for_status().json()["token"]


def get_headers(auth_response):
    return {"Authorization": f"Bearer {get_token(auth_response)}"}


def get_error(response):
    return response.status_code, response.json()["code"]


async def sign_up(client, email=EMAIL, password=PASSWORD, **fields):
    return await client.post("/auth/signup", json={"email": email, "password": password, **fields})


async def log_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def request_reset(client, email=EMAIL):
    return await client.post("/auth/password-reset", json={"email": email})


async def confirm_reset(client, code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return await client.post("/auth/password-reset/confirm", json=body)


async def upload_photo(client, headers, content=JPEG, file_name="photo.jpg", **fields):
    return await client.post(
        "/photos",
        headers=headers,
        data={"takenAt": TAKEN_AT, **fields},
        files={"file": (file_name, content, "image/jpeg")},
    )


async def read_feed(client, headers, **query):
    return (await client.get("/photos", headers=headers, params=query)).raise_for_status().json()


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
