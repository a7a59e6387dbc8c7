#include "ffmpeg-process.h"

#include <fcntl.h>
#include <spawn.h>
#include <sys/socket.h>
#include <sys/wait.h>
#include <unistd.h>

#include <cerrno>
#include <csignal>
#include <iterator>
#include <mutex>
#include <vector>

#include "support/engine-error.h"

extern char** environ;

namespace truetake {
namespace {

using Streams = FfmpegProcess::Streams;

// macOS has no SOCK_CLOEXEC, so no other child may start between socketpair and fcntl.
std::mutex spawnMutex;

// Returns an errno value, or 0.
int spawnChild(pid_t& processId, const std::string& commandLine, Streams streams, int childSocket) {
  std::istringstream words(commandLine);
  std::vector<std::string> arguments(std::istream_iterator<std::string>(words), {});
  std::vector<char*> argumentVector;
  for (std::string& argument : arguments) argumentVector.push_back(argument.data());
  argumentVector.push_back(nullptr);

  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  const auto connectStream = [&](int childDescriptor, int source) {
    if (source == Streams::kDiscarded) {
      posix_spawn_file_actions_addopen(&actions, childDescriptor, "/dev/null", O_RDWR, 0);
    } else {
      posix_spawn_file_actions_adddup2(&actions, source == Streams::kSocket ? childSocket : source,
                                       childDescriptor);
    }
  };
  connectStream(STDIN_FILENO, streams.input);
  connectStream(STDOUT_FILENO, streams.output);
  connectStream(STDERR_FILENO, streams.error);
  const int errorNumber =
      posix_spawnp(&processId, argumentVector[0], &actions, nullptr, argumentVector.data(), environ);
  posix_spawn_file_actions_destroy(&actions);
  return errorNumber;
}

}  // namespace

StdioFile adoptStdioFile(FILE* file, const char* operation) {
  if (!file) throw createSystemError(errno, operation);
  fcntl(fileno(file), F_SETFD, FD_CLOEXEC);
  return {file, std::fclose};
}

FfmpegProcess::FfmpegProcess(const std::string& commandLine, Streams streams) {
  const std::lock_guard lock(spawnMutex);
  int sockets[2];
  if (socketpair(AF_UNIX, SOCK_STREAM, 0, sockets) != 0) throw createSystemError(errno, "socketpair");
  for (const int descriptor : sockets) fcntl(descriptor, F_SETFD, FD_CLOEXEC);
  socket_ = sockets[0];
  const int errorNumber = spawnChild(processId_, commandLine, streams, sockets[1]);
  close(sockets[1]);
  if (errorNumber == 0) return;

  close(socket_);
  const std::string program = commandLine.substr(0, commandLine.find(' '));
  const bool isMissing = errorNumber == ENOENT || errorNumber == EACCES;
  if (!isMissing) throw createSystemError(errorNumber, "spawn " + program);
  throw EngineError(ErrorCode::CodecUnavailable, "this format needs ffmpeg on a development machine, and \"",
                    program, "\" is not on PATH");
}

FfmpegProcess::~FfmpegProcess() {
  if (processId_ != 0) kill(processId_, SIGKILL);
  waitForExit();
  close(socket_);
}

size_t FfmpegProcess::readBytes(void* bytes, size_t byteCount) const {
  size_t readCount = 0;
  while (readCount < byteCount) {
    const ssize_t result =
        recv(socket_, static_cast<char*>(bytes) + readCount, byteCount - readCount, MSG_WAITALL);
    if (result < 0 && errno == EINTR) continue;
    if (result <= 0) break;
    readCount += static_cast<size_t>(result);
  }
  return readCount;
}

std::string FfmpegProcess::readRemainingText() const {
  shutdown(socket_, SHUT_WR);
  std::string text;
  char block[1024];
  while (const size_t byteCount = readBytes(block, sizeof block)) text.append(block, byteCount);
  return text;
}

bool FfmpegProcess::writeBytes(const void* bytes, size_t byteCount) const {
  size_t writtenCount = 0;
  while (writtenCount < byteCount) {
    const ssize_t result =
        send(socket_, static_cast<const char*>(bytes) + writtenCount, byteCount - writtenCount, MSG_NOSIGNAL);
    if (result < 0 && errno == EINTR) continue;
    if (result < 0) return false;
    writtenCount += static_cast<size_t>(result);
  }
  return true;
}

int FfmpegProcess::waitForExit() {
  while (processId_ != 0) {
    if (waitpid(processId_, &status_, 0) >= 0 || errno != EINTR) processId_ = 0;
  }
  return status_;
}

}  // namespace truetake
