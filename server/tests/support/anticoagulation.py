from uuid import uuid4

METER_RESULT = {"source": "meter", "meterSerial": "SN-1001", "meterRecordId": "17@855000000"}


async def post_measurement(client, patient, **fields):
    body = {
        "id": str(uuid4()),
        "patientId": patient["id"],
        "value": 2.7,
        "measuredAt": "2027-01-11T07:45:00+01:00",
        "source": "manual",
    }
    return await client.post("/inr", json=body | fields)


async def record_measurement(client, patient, **fields):
    return (await post_measurement(client, patient, **fields)).raise_for_status().json()


async def list_measurements(client, patient):
    response = await client.get("/inr", params={"patientId": patient["id"]})
    return response.raise_for_status().json()


async def post_resend(client, measurement):
    return await client.post(f"/inr/{measurement['id']}/resend")


async def post_retraction(client, measurement):
    return await client.post(f"/inr/{measurement['id']}/retract")


def build_days(*doses, first_day=11):
    """Return one day per dose, from Monday 11 January 2027 on."""
    return [
        {"date": f"2027-01-{day:02}", "doseMg": dose} for day, dose in enumerate(doses, first_day)
    ]


async def post_advice(client, measurement, **fields):
    body = {
        "id": str(uuid4()),
        "measurementId": measurement["id"],
        "issuedAt": "2027-01-11T07:55:00+01:00",
        "days": build_days(3, 1.5, 0),
        "nextMeasurementDate": "2027-01-18",
    }
    return await client.post("/feed/advice", json=body | fields)


async def feed_advice(client, measurement, **fields):
    return (await post_advice(client, measurement, **fields)).raise_for_status().json()


async def list_advice(client, patient):
    response = await client.get("/advice", params={"patientId": patient["id"]})
    return response.raise_for_status().json()
