#include "JsConversions.hpp"

#include <algorithm>
#include <array>
#include <span>
#include <string>

namespace tunefinch::addon {
namespace {

// Each list has the order of its enum.
constexpr std::array kAnalysisStageNames{"decoding", "pitch", "key"};
constexpr std::array kDetectedScaleNames{"major", "minor", "chromatic"};
constexpr std::array kOffKeyModeNames{"nearest", "scale", "ignore"};
constexpr std::array kPlaybackSourceNames{"original", "tuned"};
constexpr std::array kReverbTypeNames{"plate", "hall"};

int readInt(Napi::Value value) { return value.As<Napi::Number>().Int32Value(); }

bool readBoolean(Napi::Value value) { return value.As<Napi::Boolean>().Value(); }

template <typename Enum>
Enum readEnum(Napi::Value value, std::span<const char* const> names) {
  const std::string name = readString(value);
  const auto match = std::find(names.begin(), names.end(), name);
  if (match == names.end()) {
    throw Napi::TypeError::New(value.Env(), "unknown enum value: " + name);
  }
  return static_cast<Enum>(match - names.begin());
}

template <typename Element>
std::vector<Element> readArray(Napi::Value value, Element (*readElement)(Napi::Value)) {
  const auto array = value.As<Napi::Array>();
  std::vector<Element> elements(array.Length());
  for (uint32_t index = 0; index < elements.size(); ++index) {
    elements[index] = readElement(array.Get(index));
  }
  return elements;
}

ForcedNote readForcedNote(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  return {.noteId = readInt(object["noteId"]), .midi = readInt(object["midi"])};
}

TuneParams readTuneParams(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  return {.scaleMask = static_cast<unsigned>(readInt(object["scaleMask"])),
          .referenceHz = readNumber(object["referenceHz"]),
          .retuneSpeedMs = readNumber(object["retuneSpeedMs"]),
          .correctionAmount = readNumber(object["correctionAmount"]),
          .humanize = readNumber(object["humanize"]),
          .preserveVibrato = readBoolean(object["preserveVibrato"]),
          .formantPreserve = readBoolean(object["formantPreserve"]),
          .offKeyMode = readEnum<OffKeyMode>(object["offKeyMode"], kOffKeyModeNames),
          .expressiveToleranceCents = readNumber(object["expressiveToleranceCents"]),
          .bypassedNoteIds = readArray(object["bypassedNoteIds"], readInt),
          .forcedNotes = readArray(object["forcedNotes"], readForcedNote)};
}

MixParams readMixParams(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  return {.compRatio = readNumber(object["compRatio"]),
          .compThresholdDb = readNumber(object["compThresholdDb"]),
          .attackMs = readNumber(object["attackMs"]),
          .releaseMs = readNumber(object["releaseMs"]),
          .compMix = readNumber(object["compMix"]),
          .compOutputDb = readNumber(object["compOutputDb"]),
          .reverbType = readEnum<ReverbType>(object["reverbType"], kReverbTypeNames),
          .decaySec = readNumber(object["decaySec"]),
          .damping = readNumber(object["damping"]),
          .reverbMix = readNumber(object["reverbMix"]),
          .limiterCeilingDb = readNumber(object["limiterCeilingDb"])};
}

const char* getScaleName(DetectedScale scale) {
  return kDetectedScaleNames.at(static_cast<size_t>(scale));
}

}  // namespace

double readNumber(Napi::Value value) { return value.As<Napi::Number>().DoubleValue(); }

std::string readString(Napi::Value value) { return value.As<Napi::String>().Utf8Value(); }

Take readTake(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  return {.wavPath = readString(object["wavPath"]),
          .pitchFramesPath = readString(object["pitchFramesPath"]),
          .hasFixedDuration = readBoolean(object["hasFixedDuration"])};
}

EngineParams readEngineParams(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  return {.inputGainDb = readNumber(object["inputGainDb"]),
          .tune = readTuneParams(object["tune"]),
          .mix = readMixParams(object["mix"])};
}

TimeRange readTimeRange(Napi::Value value) {
  const auto object = value.As<Napi::Object>();
  return {.startSec = readNumber(object["startSec"]), .endSec = readNumber(object["endSec"])};
}

PlaybackSource readPlaybackSource(Napi::Value value) {
  return readEnum<PlaybackSource>(value, kPlaybackSourceNames);
}

Napi::Value convertToJs(Napi::Env env, NoResult /*result*/) { return env.Undefined(); }

Napi::Value convertToJs(Napi::Env env, double number) { return Napi::Number::New(env, number); }

Napi::Value convertToJs(Napi::Env env, AnalysisStage stage) {
  return Napi::String::New(env, kAnalysisStageNames.at(static_cast<size_t>(stage)));
}

Napi::Value convertToJs(Napi::Env env, const WavInfo& info) {
  const auto object = Napi::Object::New(env);
  object.Set("sampleRate", info.sampleRate);
  object.Set("channelCount", info.channelCount);
  object.Set("durationSec", info.durationSec);
  return object;
}

Napi::Value convertToJs(Napi::Env env, const DetectedNote& note) {
  const auto object = Napi::Object::New(env);
  object.Set("id", note.id);
  object.Set("startSec", note.startSec);
  object.Set("endSec", note.endSec);
  object.Set("meanHz", note.meanHz);
  object.Set("targetMidi", note.targetMidi);
  object.Set("deviationCents", note.deviationCents);
  return object;
}

Napi::Value convertToJs(Napi::Env env, const KeyCandidate& candidate) {
  const auto object = Napi::Object::New(env);
  object.Set("key", candidate.key);
  object.Set("scale", getScaleName(candidate.scale));
  object.Set("probability", candidate.probability);
  return object;
}

Napi::Value convertToJs(Napi::Env env, const AnalysisResult& result) {
  const auto& histogram = result.key.pitchClassHistogram;
  const auto object = Napi::Object::New(env);
  object.Set("sampleRate", result.sampleRate);
  object.Set("durationSec", result.durationSec);
  object.Set("detectedKey", result.key.key);
  object.Set("detectedScale", getScaleName(result.key.scale));
  object.Set("confidence", result.key.confidence);
  object.Set("keyCandidates", convertToJs(env, result.key.candidates));
  object.Set("pitchClassHistogram",
             convertToJs(env, std::vector(histogram.begin(), histogram.end())));
  object.Set("tuningOffsetCents", result.tuningOffsetCents);
  object.Set("notes", convertToJs(env, result.notes));
  object.Set("truePeakDb", result.levels.truePeakDb);
  object.Set("vocalLevelDb", result.levels.vocalLevelDb);
  object.Set("waveformPeaks", convertToJs(env, result.levels.waveformPeaks));
  return object;
}

Napi::Value convertToJs(Napi::Env env, const NoteTarget& target) {
  const auto object = Napi::Object::New(env);
  object.Set("targetMidi", target.targetMidi);
  object.Set("deviationCents", target.deviationCents);
  object.Set("isPulled", target.isPulled);
  return object;
}

Napi::Value convertToJs(Napi::Env env, const PitchCurve& curve) {
  const auto object = Napi::Object::New(env);
  object.Set("startSec", curve.startSec);
  object.Set("sungMidi", convertToJs(env, curve.sungMidi));
  object.Set("tunedMidi", convertToJs(env, curve.tunedMidi));
  return object;
}

Napi::Value convertToJs(Napi::Env env, const PitchReading& reading) {
  const auto object = Napi::Object::New(env);
  object.Set("noteId", reading.noteId);
  object.Set("targetMidi", reading.targetMidi);
  object.Set("sungCents", reading.sungCents);
  object.Set("tunedCents", reading.tunedCents);
  object.Set("sungCenterCents", reading.sungCenterCents);
  object.Set("tunedCenterCents", reading.tunedCenterCents);
  return object;
}

Napi::Value convertToJs(Napi::Env env, const PlayerState& state) {
  const auto object = Napi::Object::New(env);
  object.Set("isPlaying", state.isPlaying);
  object.Set("positionSec", state.positionSec);
  object.Set("pitch", convertToJs(env, state.pitch));
  object.Set("compressorReductionDb", state.compressorReductionDb);
  object.Set("limiterReductionDb", state.limiterReductionDb);
  object.Set("outputPeakDb", state.outputPeakDb);
  return object;
}

}  // namespace tunefinch::addon
