"""Scores emergency detection and ranking on the held-out, model-labelled questions in assistant_questions/.

poetry -C apps/api run python -m dev.evaluate_assistant [SET ...]
"""

import sys
from dataclasses import dataclass
from pathlib import Path

from hoofnote.assistant.classifier import read_labelled_questions
from hoofnote.assistant.questions import analyze_question

QUESTIONS_DIRECTORY = Path(__file__).parent / "assistant_questions"
UNCOVERED_LABEL = "none"


@dataclass(frozen=True)
class Result:
    message: str
    is_emergency: bool
    is_flagged: bool
    expected_prefixes: tuple[str, ...]
    section_id: str

    @property
    def is_on_topic(self) -> bool:
        return self.section_id.startswith(self.expected_prefixes)


def evaluate_row(row: dict[str, str]) -> Result:
    question = analyze_question(row["question"], "metric")
    return Result(
        message=row["question"],
        is_emergency=row["label"] == "emergency",
        is_flagged=question.is_emergency,
        expected_prefixes=tuple(row["sections"].split("|")),
        section_id=question.sections[0].id if question.sections else UNCOVERED_LABEL,
    )


def evaluate_set(name: str) -> list[Result]:
    return [evaluate_row(row) for row in read_labelled_questions(QUESTIONS_DIRECTORY / f"{name}.tsv")]


def print_rate(label: str, outcomes: list[bool]) -> None:
    print(f"  {label}: {sum(outcomes)} of {len(outcomes)} ({sum(outcomes) / len(outcomes):.1%})")


def print_report(name: str) -> None:
    results = evaluate_set(name)
    print(name)
    print_rate("Emergencies flagged", [result.is_flagged for result in results if result.is_emergency])
    print_rate("Routine flagged", [result.is_flagged for result in results if not result.is_emergency])
    print_rate("On topic", [result.is_on_topic for result in results])
    for result in results:
        if result.is_flagged != result.is_emergency:
            failure = "missed emergency" if result.is_emergency else "false alarm"
            print(f"    {failure} ({result.section_id}): {result.message}")
        elif not result.is_on_topic:
            print(f"    off topic ({result.section_id}): {result.message}")


if __name__ == "__main__":
    for set_name in sys.argv[1:] or sorted(path.stem for path in QUESTIONS_DIRECTORY.glob("*.tsv")):
        print_report(set_name)
