#pragma once

#include <napi.h>

#include <exception>

#include "JsConversions.hpp"
#include "JsQueue.hpp"
#include "tasks/Completion.hpp"

namespace tunefinch::addon {

/**
 * Carries one engine call's progress and result from a worker thread to JavaScript, in order. It
 * keeps the process alive until its completion is called. Copies refer to the same call.
 */
template <typename Result>
class AsyncCall {
 public:
  explicit AsyncCall(Napi::Env env, Napi::Function onProgress = {})
      : deferred_(env), jsQueue_(env, onProgress) {}

  [[nodiscard]] Napi::Promise getPromise() const { return deferred_.Promise(); }

  [[nodiscard]] auto createProgressCallback() const {
    return [jsQueue = jsQueue_](auto... values) {
      jsQueue.postCallback([values...](Napi::Env env, Napi::Function onProgress) {
        onProgress.Call({convertToJs(env, values)...});
      });
    };
  }

  [[nodiscard]] Completion<Result> createCompletion() const {
    return {.resolve = [*this](const Result& result) { resolvePromise(result); },
            .reject = [*this](const std::exception_ptr& error) { rejectPromise(error); }};
  }

 private:
  void resolvePromise(const Result& result) const {
    jsQueue_.postCallback([deferred = deferred_, result](Napi::Env env, Napi::Function) {
      deferred.Resolve(convertToJs(env, result));
    });
    jsQueue_.closeQueue();
  }

  void rejectPromise(const std::exception_ptr& error) const {
    jsQueue_.postCallback([deferred = deferred_, error](Napi::Env env, Napi::Function) {
      try {
        std::rethrow_exception(error);
      } catch (const std::exception& exception) {
        deferred.Reject(Napi::Error::New(env, exception.what()).Value());
      }
    });
    jsQueue_.closeQueue();
  }

  Napi::Promise::Deferred deferred_;
  JsQueue jsQueue_;
};

}  // namespace tunefinch::addon
