"""A one-page PDF that stands for a maker's manual."""

from hotwell.heaters.models import Heater
from hotwell.support.manuals import store_manual

_LINES = (
    "This sample stands for the maker's manual of the simulated heater.",
    "Tank: 460 L at 78 C. Heating: 80 L an hour at 1.33 kW.",
    "An operator adds a real one with: flask manuals add MODEL FILE",
)


def add_sample_manual(heater: Heater) -> None:
    model = heater.adapter.model or ""
    store_manual(model, create_pdf(f"{model} manual", _LINES))


def create_pdf(title: str, lines: tuple[str, ...]) -> bytes:
    body = " ".join(f"({line}) Tj T*" for line in lines)
    stream = f"BT /F 26 Tf 36 520 Td ({title}) Tj /F 11 Tf 0 -36 Td 18 TL {body} ET"
    objects = (
        "<</Type/Catalog/Pages 2 0 R>>",
        "<</Type/Pages/Kids[3 0 R]/Count 1>>",
        "<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 595]/Contents 4 0 R"
        "/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>",
        f"<</Length {len(stream)}>>\nstream\n{stream}\nendstream",
    )
    document = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, text in enumerate(objects, start=1):
        cross_references += f"{len(document):010} 00000 n \n"
        document += f"{number} 0 obj\n{text}\nendobj\n"
    trailer = (
        f"trailer\n<</Size {len(objects) + 1}/Root 1 0 R>>\nstartxref\n{len(document)}\n%%EOF\n"
    )
    return (document + cross_references + trailer).encode()
