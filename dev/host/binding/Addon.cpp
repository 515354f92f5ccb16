#include <napi.h>

#include <cstdint>
#include <optional>
#include <vector>

#include "AsyncCall.hpp"
#include "DspEngine.hpp"
#include "JsConversions.hpp"
#include "bridge/PlayerOutput.h"
#include "io/PitchFramesFile.hpp"

// Each function reads its arguments before it creates an AsyncCall: a call that an invalid argument
// left without a completion would keep the process alive.

namespace tunefinch::addon {
namespace {

using Arguments = Napi::CallbackInfo;

DspEngine& getEngine(const Arguments& arguments) {
  return *arguments.Env().GetInstanceData<DspEngine>();
}

TaskId readTaskId(Napi::Value value) { return value.As<Napi::Number>().Int64Value(); }

Napi::Value probeWav(const Arguments& arguments) {
  const std::string path = readString(arguments[0]);
  const AsyncCall<std::optional<WavInfo>> call(arguments.Env());
  getEngine(arguments).probeWav(path, call.createCompletion());
  return call.getPromise();
}

Napi::Value analyze(const Arguments& arguments) {
  const TaskId taskId = readTaskId(arguments[0]);
  const std::string wavPath = readString(arguments[1]);
  const std::string pitchFramesPath = readString(arguments[2]);
  const AsyncCall<AnalysisResult> call(arguments.Env(), arguments[3].As<Napi::Function>());
  getEngine(arguments).analyze(taskId, wavPath, pitchFramesPath, call.createProgressCallback(),
                               call.createCompletion());
  return call.getPromise();
}

Napi::Value render(const Arguments& arguments) {
  const TaskId taskId = readTaskId(arguments[0]);
  const Take take = readTake(arguments[1]);
  const EngineParams params = readEngineParams(arguments[2]);
  const std::string outputPath = readString(arguments[3]);
  const AsyncCall<NoResult> call(arguments.Env(), arguments[4].As<Napi::Function>());
  getEngine(arguments).render(taskId, take, params, outputPath, call.createProgressCallback(),
                              call.createCompletion());
  return call.getPromise();
}

void cancelTask(const Arguments& arguments) {
  getEngine(arguments).cancelTask(readTaskId(arguments[0]));
}

Napi::Value openPlayer(const Arguments& arguments) {
  const Take take = readTake(arguments[0]);
  const EngineParams params = readEngineParams(arguments[1]);
  const AsyncCall<NoResult> call(arguments.Env());
  getEngine(arguments).openPlayer(take, params, call.createCompletion());
  return call.getPromise();
}

void closePlayer(const Arguments& arguments) { getEngine(arguments).closePlayer(); }

void setParams(const Arguments& arguments) {
  getEngine(arguments).setParams(readEngineParams(arguments[0]));
}

void play(const Arguments& arguments) { getEngine(arguments).play(); }

void playRange(const Arguments& arguments) {
  getEngine(arguments).playRange(readTimeRange(arguments[0]));
}

void pause(const Arguments& arguments) { getEngine(arguments).pause(); }

void seek(const Arguments& arguments) { getEngine(arguments).seek(readNumber(arguments[0])); }

void setLoopRegion(const Arguments& arguments) {
  getEngine(arguments).setLoopRegion(
      arguments[0].IsUndefined() ? std::nullopt : std::optional(readTimeRange(arguments[0])));
}

void setPlaybackSource(const Arguments& arguments) {
  getEngine(arguments).setPlaybackSource(readPlaybackSource(arguments[0]));
}

Napi::Value getPlayerState(const Arguments& arguments) {
  const double outputLatencySec = readNumber(arguments[0]);
  const AsyncCall<PlayerState> call(arguments.Env());
  getEngine(arguments).getPlayerState(outputLatencySec, call.createCompletion());
  return call.getPromise();
}

Napi::Value getNoteTargets(const Arguments& arguments) {
  const AsyncCall<std::vector<NoteTarget>> call(arguments.Env());
  getEngine(arguments).getNoteTargets(call.createCompletion());
  return call.getPromise();
}

Napi::Value getPitchCurve(const Arguments& arguments) {
  const TimeRange range = readTimeRange(arguments[0]);
  const AsyncCall<PitchCurve> call(arguments.Env());
  getEngine(arguments).getPitchCurve(range, call.createCompletion());
  return call.getPromise();
}

void fillPlayerFrames(const Arguments& arguments) {
  auto samples = arguments[0].As<Napi::Float32Array>();
  renderPlayerFrames(samples.Data(), static_cast<int32_t>(samples.ElementLength() / 2));
}

Napi::Value readF0Hz(const Arguments& arguments) {
  return convertToJs(arguments.Env(), readPitchFrames(readString(arguments[0])).f0Hz);
}

Napi::Object initializeAddon(Napi::Env env, Napi::Object exports) {
  // The environment deletes the engine when it shuts down.
  env.SetInstanceData(new DspEngine());

  const auto dspEngine = Napi::Object::New(env);
  dspEngine.Set("probeWav", Napi::Function::New<probeWav>(env));
  dspEngine.Set("analyze", Napi::Function::New<analyze>(env));
  dspEngine.Set("render", Napi::Function::New<render>(env));
  dspEngine.Set("cancelTask", Napi::Function::New<cancelTask>(env));
  dspEngine.Set("openPlayer", Napi::Function::New<openPlayer>(env));
  dspEngine.Set("closePlayer", Napi::Function::New<closePlayer>(env));
  dspEngine.Set("setParams", Napi::Function::New<setParams>(env));
  dspEngine.Set("play", Napi::Function::New<play>(env));
  dspEngine.Set("playRange", Napi::Function::New<playRange>(env));
  dspEngine.Set("pause", Napi::Function::New<pause>(env));
  dspEngine.Set("seek", Napi::Function::New<seek>(env));
  dspEngine.Set("setLoopRegion", Napi::Function::New<setLoopRegion>(env));
  dspEngine.Set("setPlaybackSource", Napi::Function::New<setPlaybackSource>(env));
  dspEngine.Set("getPlayerState", Napi::Function::New<getPlayerState>(env));
  dspEngine.Set("getNoteTargets", Napi::Function::New<getNoteTargets>(env));
  dspEngine.Set("getPitchCurve", Napi::Function::New<getPitchCurve>(env));
  exports.Set("dspEngine", dspEngine);
  exports.Set("fillPlayerFrames", Napi::Function::New<fillPlayerFrames>(env));
  exports.Set("readF0Hz", Napi::Function::New<readF0Hz>(env));
  return exports;
}

}  // namespace

NODE_API_MODULE(engine_addon, initializeAddon)

}  // namespace tunefinch::addon
