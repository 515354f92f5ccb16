#pragma once

#include <napi.h>

#include <cstdint>
#include <optional>
#include <vector>

#include "DspEngine.hpp"

// Conversions between the engine's types and those of modules/audio-engine/src. A JavaScript value
// of the wrong type throws Napi::Error.

namespace tunefinch::addon {

double readNumber(Napi::Value value);
std::string readString(Napi::Value value);
Take readTake(Napi::Value value);
EngineParams readEngineParams(Napi::Value value);
TimeRange readTimeRange(Napi::Value value);
PlaybackSource readPlaybackSource(Napi::Value value);

Napi::Value convertToJs(Napi::Env env, NoResult result);
Napi::Value convertToJs(Napi::Env env, double number);
Napi::Value convertToJs(Napi::Env env, AnalysisStage stage);
Napi::Value convertToJs(Napi::Env env, const WavInfo& info);
Napi::Value convertToJs(Napi::Env env, const DetectedNote& note);
Napi::Value convertToJs(Napi::Env env, const KeyCandidate& candidate);
Napi::Value convertToJs(Napi::Env env, const AnalysisResult& result);
Napi::Value convertToJs(Napi::Env env, const NoteTarget& target);
Napi::Value convertToJs(Napi::Env env, const PitchCurve& curve);
Napi::Value convertToJs(Napi::Env env, const PitchReading& reading);
Napi::Value convertToJs(Napi::Env env, const PlayerState& state);

template <typename Value>
Napi::Value convertToJs(Napi::Env env, const std::optional<Value>& value) {
  return value ? convertToJs(env, *value) : env.Undefined();
}

template <typename Value>
Napi::Value convertToJs(Napi::Env env, const std::vector<Value>& values) {
  const Napi::Array array = Napi::Array::New(env, values.size());
  for (uint32_t index = 0; index < values.size(); ++index) {
    array.Set(index, convertToJs(env, values[index]));
  }
  return array;
}

}  // namespace tunefinch::addon
