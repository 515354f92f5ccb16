#pragma once

#include <napi.h>

#include <memory>
#include <mutex>

namespace tunefinch::addon {

/**
 * Runs callbacks on the JavaScript thread, in order, and keeps the process alive until it is
 * closed. Any thread may call it. Copies refer to the same queue.
 */
class JsQueue {
 public:
  JsQueue(Napi::Env env, Napi::Function function) {
    // At shutdown, Node frees the ThreadSafeFunction before it deletes the engine, whose tasks then
    // still post their results.
    const auto onFinalize = [state = state_](Napi::Env) {
      const std::lock_guard lock(state->mutex);
      state->isFinalized = true;
    };
    state_->function = Napi::ThreadSafeFunction::New(env, function, "DspEngine", /*maxQueueSize=*/0,
                                                     /*initialThreadCount=*/1, onFinalize);
  }

  /** `callback` receives the constructor's arguments. */
  template <typename Callback>
  void postCallback(const Callback& callback) const {
    const std::lock_guard lock(state_->mutex);
    if (!state_->isFinalized) {
      state_->function.NonBlockingCall(callback);
    }
  }

  /** The callbacks that are already posted still run. */
  void closeQueue() const {
    const std::lock_guard lock(state_->mutex);
    if (!state_->isFinalized) {
      state_->function.Release();
    }
  }

 private:
  struct State {
    std::mutex mutex;
    Napi::ThreadSafeFunction function;
    bool isFinalized = false;
  };

  std::shared_ptr<State> state_ = std::make_shared<State>();
};

}  // namespace tunefinch::addon
