from uuid import uuid4

CONTENT = {"title": "Swallowing", "body": "Give tablets with apple sauce."}


async def post_announcement(client, patient, **fields):
    body = {"id": str(uuid4()), "patientId": patient["id"]} | CONTENT | fields
    return await client.post("/announcements", json=body)


async def create_announcement(client, patient, **fields):
    return (await post_announcement(client, patient, **fields)).raise_for_status().json()


async def put_announcement(client, announcement, **fields):
    content = {name: announcement[name] for name in ("title", "body", "priority", "shared")}
    return await client.put(f"/announcements/{announcement['id']}", json=content | fields)


async def delete_announcement(client, announcement):
    return await client.delete(f"/announcements/{announcement['id']}")


async def post_read_mark(client, announcement, version=1):
    return await client.post(f"/announcements/{announcement['id']}/read", json={"version": version})


async def list_announcements(client, patient):
    response = await client.get(f"/patients/{patient['id']}/announcements")
    return response.raise_for_status().json()
