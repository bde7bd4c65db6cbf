from uuid import uuid4


async def post_acknowledgement(client, patient_id, kind, subject, **fields):
    body = {
        "id": str(uuid4()),
        "patientId": patient_id,
        "kind": kind,
        "subjectId": subject["id"],
        "note": "Doctor informed",
    }
    return await client.post("/acknowledgements", json=body | fields)
